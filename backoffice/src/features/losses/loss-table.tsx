import type { Loss } from '@iol/contract';
import { lossSettlements, unitWords, type LossStatus } from '@iol/domain';
import { Badge, Button, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { usePages } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { Aside, DataTable, Signed } from '../../ui';
import { UnitLink } from '../stock';
import { ChoosingTable } from './choosing-table';
import { SettleDialog, type Settling } from './settle-dialog';
import { strings } from './strings';

function WhatHappened({ loss }: { loss: Loss }): ReactNode {
  const t = useStrings(strings);
  return (
    <>
      <Group gap={4}>
        <Badge color="red">{useWords().unitStatus[loss.kind]}</Badge>
        {loss.inTransit && <Badge color="yellow">{t.inTransit}</Badge>}
        {loss.invoiceToCredit && <Badge color="yellow">{t.toCredit(loss.invoiceToCredit)}</Badge>}
      </Group>
      <Aside>{loss.note}</Aside>
    </>
  );
}

function Closing({ loss }: { loss: Loss }): ReactNode {
  const t = useStrings(strings);
  const { deliveryNoteNumber: note, invoiceNumber, closedAt } = loss;
  return (
    <>
      <Text inherit fw={600} miw="max-content">
        {note && (loss.status === 'recovered' ? t.voidNote(note) : note)}
      </Text>
      {invoiceNumber && t.invoiced(invoiceNumber)}
      {closedAt && <Signed at={closedAt} by={loss.closedByName} />}
    </>
  );
}

export function LossTable({ status, clientId }: { status: LossStatus; clientId?: string }): ReactNode {
  const t = useStrings(strings);
  // Kept outside the rows, so that a refusal is still shown once the found unit's row has gone.
  const [settling, setSettling] = useState<Settling>();
  const table = { read: usePages('listLosses', { status, clientId }), empty: t.empty[status] };
  const columns = [
    {
      title: useStrings(unitWords).product,
      cell: (loss: Loss) => <UnitLink unit={{ ...loss, id: loss.stockItemId }} />,
    },
    { title: useCommonStrings().client, cell: (loss: Loss) => loss.clientName },
    { title: t.what, cell: (loss: Loss) => <WhatHappened loss={loss} /> },
    { title: t.recorded, cell: (loss: Loss) => <Signed at={loss.at} by={loss.actorName} /> },
  ];
  if (status !== 'waiting') {
    return (
      <DataTable {...table} columns={[...columns, { title: t.closed, cell: (loss) => <Closing loss={loss} /> }]} />
    );
  }

  const buttonsFor = (losses: Loss[]): ReactNode =>
    lossSettlements.map((settlement) => (
      <Button
        key={settlement}
        size="compact-sm"
        variant="light"
        color={settlement === 'billed' ? undefined : 'red'}
        disabled={settlement === 'billed' && losses.every((loss) => loss.inTransit)}
        onClick={() => setSettling({ losses, settlement })}
      >
        {t.settle[settlement]}
      </Button>
    ));
  return (
    <>
      <ChoosingTable {...table} columns={columns} actions={buttonsFor} />
      {settling && <SettleDialog {...settling} onClose={() => setSettling(undefined)} />}
    </>
  );
}
