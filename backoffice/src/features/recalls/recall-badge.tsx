import type { Recall } from '@iol/contract';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { formatMoment } from '../../ui';
import { strings } from './strings';

export function RecallBadge({ liftedAt }: Pick<Recall, 'liftedAt'>): ReactNode {
  const t = useStrings(strings);
  return liftedAt ? (
    <Badge color="gray">{`${t.isLifted} · ${formatMoment(liftedAt)}`}</Badge>
  ) : (
    <Badge color="red">{t.isOpen}</Badge>
  );
}
