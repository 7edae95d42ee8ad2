import { returnWords, type ReturnStatus } from '@iol/domain';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';

const colours = { pending: 'yellow', accepted: 'green', partly_accepted: 'brand', rejected: 'red', withdrawn: 'gray' };

export function ReturnBadge({ status }: { status: ReturnStatus }): ReactNode {
  return <Badge color={colours[status]}>{useStrings(returnWords).status[status]}</Badge>;
}
