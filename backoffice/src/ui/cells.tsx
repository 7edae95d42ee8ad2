import { Anchor, Text } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { Link } from 'react-router';
import { formatMoment } from './format-moment';

/** A cell's second line. */
export function Aside({ children }: PropsWithChildren): ReactNode {
  return (
    <Text size="xs" c="dimmed">
      {children}
    </Text>
  );
}

export function RecordLink({ to, children }: PropsWithChildren<{ to: string }>): ReactNode {
  return (
    <Anchor inherit fw={600} underline="always" component={Link} to={to}>
      {children}
    </Anchor>
  );
}

export function Signed({ at, by }: { at: string; by: string | null }): ReactNode {
  return (
    <>
      <Text inherit miw="max-content">
        {formatMoment(at)}
      </Text>
      <Aside>{by}</Aside>
    </>
  );
}
