import type { Loss } from '@iol/contract';
import { unitWords, type LossStatus } from '@iol/domain';
import { Badge, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { usePages } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { ActionButton, Aside, DataTable, Signed } from '../../ui';
import { UnitLink } from '../stock';
import { ChoosingTable } from './choosing-table';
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

function SettleButtons({ losses }: { losses: Loss[] }): ReactNode {
  const t = useStrings(strings);
  const lossIds = losses.map(({ id }) => id);
  return (
    <>
      <ActionButton
        disabled={losses.every(({ inTransit }) => inTransit)}
        label={t.bill}
        route="settleLosses"
        input={{ lossIds, settlement: 'billed' }}
        consequence={t.billConsequence(losses.length)}
      />
      <ActionButton
        danger
        label={t.writeOff}
        route="settleLosses"
        input={{ lossIds, settlement: 'written_off' }}
        consequence={t.writeOffConsequence(useStrings(unitWords).units(losses.length))}
      />
    </>
  );
}

export function LossTable({ status, clientId }: { status: LossStatus; clientId?: string }): ReactNode {
  const t = useStrings(strings);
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
  return <ChoosingTable {...table} columns={columns} actions={(losses) => <SettleButtons losses={losses} />} />;
}
