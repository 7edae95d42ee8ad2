import type { ReactNode } from 'react';
import type { Read } from '../api';
import { Loaded } from './loaded';
import { Screen } from './screen';

interface Props<Data> {
  title: string;
  read: Read<Data>;
  children(data: Data): ReactNode;
}

/** Stands in for a screen until its data has come. A later read that fails leaves that screen, and its input, in place. */
export function LoadedScreen<Data>({ title, read, children }: Props<Data>): ReactNode {
  if (read.data !== undefined) return children(read.data);
  return (
    <Screen title={title}>
      <Loaded read={read}>{children}</Loaded>
    </Screen>
  );
}
