import type { RecalledUnit } from '@iol/contract';
import { describeProduct, formatDay, recallWords, unitStatuses, unitWords } from '@iol/domain';
import { Anchor, Badge, Group, Select, Stack, Text, Title } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { usePages } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { ClientSelect, DataTable } from '../../ui';
import { UnitLink } from '../stock';
import { strings } from './strings';

const filters = ['lot_unknown', ...unitStatuses] as const;

function DeviceCell({ unit }: { unit: RecalledUnit }): ReactNode {
  const { reported } = useStrings(recallWords);
  if (!unit.reported) return <UnitLink unit={unit} />;
  return (
    <>
      <Text inherit fw={600}>
        {describeProduct(unit.product)}
      </Text>
      {[unit.serial, reported].filter(Boolean).join(' · ')}
    </>
  );
}

function LotCell({ unit }: { unit: RecalledUnit }): ReactNode {
  const [t, words] = [useStrings(strings), useStrings(recallWords)];
  if (!unit.lotUnknown) return unit.lot;
  return (
    <Stack gap={2} align="flex-start">
      <Badge color="yellow">{words.lotUnknown}</Badge>
      {!unit.reported && (
        <Anchor inherit underline="always" component={Link} to={`/stock/${unit.id}`}>
          {t.correctLot}
        </Anchor>
      )}
    </Stack>
  );
}

export function RecallUnits({ id }: { id: string }): ReactNode {
  const [t, label, common] = [useStrings(strings), useStrings(unitWords), useCommonStrings()];
  const names = { ...useWords().unitStatus, lot_unknown: useStrings(recallWords).lotUnknown };
  const [clientId, setClientId] = useState<string>();
  const [only, setOnly] = useState<(typeof filters)[number]>();
  return (
    <>
      <Group gap="xs">
        <Title order={2} size="h4" mr="auto">
          {label.qty}
        </Title>
        <ClientSelect value={clientId} onChange={setClientId} />
        <Select
          clearable
          aria-label={common.status}
          placeholder={common.status}
          clearButtonProps={{ 'aria-label': common.clear }}
          data={filters.map((value) => ({ value, label: names[value] }))}
          onChange={(value) => setOnly(filters.find((each) => each === value))}
        />
      </Group>
      <DataTable
        read={usePages('listRecallUnits', { id, clientId, only })}
        empty={t.noUnits}
        columns={[
          { title: label.product, cell: (unit) => <DeviceCell unit={unit} /> },
          { title: label.lot, cell: (unit) => <LotCell unit={unit} /> },
          { title: label.expiry, cell: ({ expiry }) => expiry && formatDay(expiry) },
          { title: common.client, cell: (unit) => [unit.clientName, unit.warehouseName].filter(Boolean).join(' · ') },
          { title: common.status, cell: ({ status }) => names[status] },
          { title: label.qty, numeric: true, cell: ({ qty }) => qty },
        ]}
      />
    </>
  );
}
