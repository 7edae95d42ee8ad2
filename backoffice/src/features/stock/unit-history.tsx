import type { Output, TracedEvent } from '@iol/contract';
import { Badge, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Read } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { DataTable } from '../../ui';
import { strings } from './strings';
import { StatusBadge } from './unit-badges';
import { Signed } from './unit-cells';

export function UnitHistory({ read, unit }: { read: Read<unknown>; unit: Output<'traceUnit'> }): ReactNode {
  const [t, common, words] = [useStrings(strings), useCommonStrings(), useWords()];
  const placeOf = ({ type, clientName, fromWarehouse, toWarehouse }: TracedEvent): ReactNode => (
    <>
      {clientName}
      <Text inherit c="dimmed">
        {type === 'transferred' ? `${fromWarehouse ?? t.otherClient} → ${toWarehouse ?? t.otherClient}` : toWarehouse}
      </Text>
    </>
  );
  return (
    <>
      {unit.deliveryNotes.length > 0 && (
        <DataTable
          read={{ ...read, failure: undefined, data: { items: unit.deliveryNotes } }}
          empty=""
          columns={[
            { title: t.deliveryNote, cell: ({ number }) => number },
            {
              title: common.status,
              cell: ({ voidedAt }) => <Badge color={voidedAt ? 'gray' : 'green'}>{voidedAt ? t.void : t.live}</Badge>,
            },
            { title: t.invoice, cell: ({ invoiceNumber }) => invoiceNumber ?? '—' },
          ]}
        />
      )}
      <Title order={2} size="h4">
        {t.history}
      </Title>
      <DataTable
        read={{ ...read, failure: undefined, data: { items: unit.history } }}
        empty=""
        columns={[
          { title: t.when, cell: ({ at, actorName }) => <Signed at={at} by={actorName} /> },
          { title: t.event, cell: ({ type }) => words.stockEvent[type] },
          { title: common.status, cell: ({ status }) => <StatusBadge status={status} /> },
          { title: common.client, cell: placeOf },
          {
            title: t.detail,
            cell: ({ note }) => (
              <Text inherit maw={300}>
                {note}
              </Text>
            ),
          },
        ]}
      />
    </>
  );
}
