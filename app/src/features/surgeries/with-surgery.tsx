import type { Surgery } from '@iol/contract';
import type { ReactNode } from 'react';
import { Loaded, Screen } from '../../ui';
import { useSurgery } from './use-surgeries';

interface Props {
  id: string;
  title: string;
  children(surgery: Surgery): ReactNode;
}

/** Waits for the surgery that a form is about. A later read that fails leaves the form, and its input, in place. */
export function WithSurgery({ id, title, children }: Props): ReactNode {
  const read = useSurgery(id);
  if (read.data) return children(read.data);
  return (
    <Screen title={title}>
      <Loaded read={read}>{children}</Loaded>
    </Screen>
  );
}
