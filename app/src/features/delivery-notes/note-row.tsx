import type { NoteHeading } from '@iol/contract';
import { dayIn, describeProduct, formatDay } from '@iol/domain';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useStrings } from '../../i18n';
import { Badge, Card, Checkbox, SplitRow, Text, useAppNavigation, type Binding } from '../../ui';
import { strings } from './strings';

interface Props {
  note: NoteHeading;
}

export function NoteBadge({ note: { voidedAt, isInvoiced } }: Props): ReactNode {
  const t = useStrings(strings);
  if (voidedAt) return <Badge tone="red" label={isInvoiced ? t.awaitsCredit : t.void} />;
  return isInvoiced ? <Badge tone="green" label={t.invoiced} /> : <Badge label={t.states.uninvoiced} />;
}

function useSummary({ lines: [first], implantId, createdAt, voidedAt, purchaseOrder }: NoteHeading): string {
  const t = useStrings(strings);
  const day = formatDay(dayIn(createdAt, useClient().timeZone));
  const order = purchaseOrder ? `${t.purchaseOrder} ${purchaseOrder}` : !voidedAt && t.noOrder;
  return [first ? `${day} · ${describeProduct(first.product)}` : day, !implantId && t.loss, order]
    .filter(Boolean)
    .join('\n');
}

export function NoteRow({ note }: Props): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card gap="hair" onPress={() => navigation.navigate('DeliveryNote', { id: note.id })}>
      <SplitRow end={<NoteBadge note={note} />}>
        <Text variant="strong">{note.number}</Text>
      </SplitRow>
      <Text variant="caption">{useSummary(note)}</Text>
    </Card>
  );
}

export function NoteCheckbox({ note, ...binding }: Props & Binding<boolean>): ReactNode {
  return <Checkbox label={note.number} hint={useSummary(note)} {...binding} />;
}
