import type { RecalledUnit } from '@iol/contract';
import { describeProduct, formatDay, recallWords, unitWords } from '@iol/domain';
import { Badge, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { usePages } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { Choice, ClientSelect, DataTable, RecordLink, Section, useFilters } from '../../ui';
import { UnitLink } from '../stock';
import { strings } from './strings';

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
      {!unit.reported && <RecordLink to={`/stock/${unit.id}`}>{t.correctLot}</RecordLink>}
    </Stack>
  );
}

export function RecallUnits({ id }: { id: string }): ReactNode {
  const [t, label, common] = [useStrings(strings), useStrings(unitWords), useCommonStrings()];
  const names = { lot_unknown: useStrings(recallWords).lotUnknown, ...useWords().unitStatus };
  const { filter, field } = useFilters('listRecallUnits');
  const filters = (
    <>
      <ClientSelect {...field('clientId')} />
      <Choice filter label={common.status} options={names} {...field('only')} />
    </>
  );
  return (
    <Section title={label.qty} actions={filters}>
      <DataTable
        read={usePages('listRecallUnits', { ...filter, id })}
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
    </Section>
  );
}
