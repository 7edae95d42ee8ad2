import type { ClientUnit } from '@iol/contract';
import { markOf, stockMarkWords, type Day, type UnitStatus } from '@iol/domain';
import { Badge, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useStrings, useWords } from '../../i18n';
import { strings } from './strings';

const colours: Partial<Record<UnitStatus, string>> = {
  in_stock: 'green',
  in_transit: 'yellow',
  pending_return: 'yellow',
  missing: 'red',
  damaged: 'red',
  wasted: 'red',
  implanted: 'brand',
};

export function StatusBadge({ status }: { status: UnitStatus }): ReactNode {
  return <Badge color={colours[status] ?? 'gray'}>{useWords().unitStatus[status]}</Badge>;
}

export function UnitBadges({ unit, today }: { unit: ClientUnit; today: Day }): ReactNode {
  const t = useStrings(strings);
  const marks = useStrings(stockMarkWords);
  // A recall matters to the supplier wherever the unit is now.
  const mark = unit.recalled ? 'recalled' : markOf(unit, today);
  const isBlocked = mark === 'recalled' || mark === 'expired';
  return (
    <Group gap={4}>
      {!(isBlocked && unit.status === 'in_stock') && <StatusBadge status={unit.status} />}
      {isBlocked && <Badge color="red">{marks[mark]}</Badge>}
      {mark === 'expiring' && <Badge color="yellow">{marks.expiring}</Badge>}
      {!unit.saleable && <Badge color="gray">{t.unsaleable}</Badge>}
    </Group>
  );
}
