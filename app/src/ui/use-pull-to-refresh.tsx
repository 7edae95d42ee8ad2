import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import type { Read } from '../api';

/** Its spinner answers a pull only, not each reading in the background. */
export function usePullToRefresh(read: Read<unknown> | undefined): ReactElement<RefreshControlProps> | undefined {
  const [pulledAt, setPulledAt] = useState<string | null>();
  if (!read) return undefined;

  const updatedAt = read.updatedAt ?? null;
  const pull = (): void => {
    setPulledAt(updatedAt);
    read.refresh();
  };
  return <RefreshControl refreshing={read.isFetching && pulledAt === updatedAt} onRefresh={pull} />;
}
