import type { Output, TracedEvent } from '@iol/contract';
import { Badge, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { Aside, DataTable, rowsAtHand, Section, Signed } from '../../ui';
import { strings } from './strings';
import { StatusBadge } from './unit-badges';

export function UnitHistory({ unit }: { unit: Output<'traceUnit'> }): ReactNode {
  const [t, common, words] = [useStrings(strings), useCommonStrings(), useWords()];
  const placeOf = ({ type, clientName, fromWarehouse, toWarehouse }: TracedEvent): ReactNode => (
    <>
      {clientName}
      <Aside>
        {type === 'transferred' ? `${fromWarehouse ?? t.otherClient} → ${toWarehouse ?? t.otherClient}` : toWarehouse}
      </Aside>
    </>
  );
  return (
    <>
      {unit.deliveryNotes.length > 0 && (
        <DataTable
          read={rowsAtHand(unit.deliveryNotes)}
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
      <Section title={t.history}>
        <DataTable
          read={rowsAtHand(unit.history)}
          columns={[
            { title: t.when, cell: ({ at, actorName }) => <Signed at={at} by={actorName} /> },
            { title: t.event, cell: ({ type }) => words.stockEvent[type] },
            { title: common.status, cell: ({ status }) => <StatusBadge status={status} /> },
            { title: common.client, cell: placeOf },
            {
              title: t.detail,
              cell: ({ note }) =>
                note && (
                  <Text inherit maw={300}>
                    {note}
                  </Text>
                ),
            },
          ]}
        />
      </Section>
    </>
  );
}
