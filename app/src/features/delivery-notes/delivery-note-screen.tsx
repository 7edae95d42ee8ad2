import type { DeliveryNote } from '@iol/contract';
import { describeAddress, describeProduct, formatDay, formatInstant } from '@iol/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useClient, useRead } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import {
  Badge,
  Button,
  Card,
  Detail,
  DocumentButton,
  ListCard,
  ListRow,
  Loaded,
  Notice,
  Screen,
  SplitRow,
  Text,
  useAppNavigation,
  useLabelText,
  type ScreenProps,
} from '../../ui';
import { RecordPdfButton, SurgeryCard } from '../register';
import { NoteBilling } from './note-billing';
import { NoteBadge } from './note-row';
import { strings } from './strings';

function NoteLines({ note: { lines, restock } }: { note: DeliveryNote }): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const labelText = useLabelText();
  return (
    <ListCard>
      {lines.map((line) => (
        <ListRow key={line.stockItemId} title={describeProduct(line.product)} subtitle={labelText(line)} />
      ))}
      {restock && (
        <ListRow
          icon={Truck}
          title={t.restock}
          subtitle={
            restock.status === 'cancelled'
              ? undefined
              : restock.address
                ? t.dueOn(formatDay(restock.deliveryDate))
                : t.waitsForAddress
          }
          trailing={<Badge tone="brand" label={words.orderStatus[restock.status]} />}
        />
      )}
    </ListCard>
  );
}

function NoteDetails({ note }: { note: DeliveryNote }): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const { timeZone } = useClient();
  const { id, parties, surgery, implantId, voidedAt } = note;
  return (
    <>
      {voidedAt && <Notice tone="red" message={t.voidedOn(formatInstant(voidedAt, timeZone))} />}
      <Card>
        <SplitRow minWidth={200} end={<NoteBadge note={note} />}>
          <Text variant="caption">{formatInstant(note.createdAt, timeZone)}</Text>
          <Text variant="title" selectable>
            {note.number}
          </Text>
        </SplitRow>
      </Card>
      {!implantId && <Notice tone="neutral" message={t.loss} />}
      <NoteLines note={note} />
      {surgery && (
        <SurgeryCard {...note} surgery={surgery}>
          {note.overrides.map((reason) => (
            <Notice key={reason} tone="amber" message={words.reason[reason]} />
          ))}
          <Detail label={t.overrideReason} value={note.overrideReason} />
        </SurgeryCard>
      )}
      <NoteBilling note={note} />
      <DocumentButton
        name="getDeliveryNotePdf"
        input={{ id }}
        look="secondary"
        icon={FileText}
        label={`${t.title} (PDF)`}
      />
      {implantId && <RecordPdfButton id={implantId} look="secondary" />}
      <Card>
        <Detail label={t.supplier} value={parties.supplierName} />
        <Detail label={t.client} value={`${parties.clientName} · ${parties.clientTaxId}`} />
        <Detail label={t.shippingAddress} value={parties.shippingAddress && describeAddress(parties.shippingAddress)} />
      </Card>
      <Text variant="caption" centred>
        {t.disclaimer}
      </Text>
    </>
  );
}

export function DeliveryNoteScreen({ id, after }: ScreenProps<'DeliveryNote'>): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const navigation = useAppNavigation();
  const read = useRead('getDeliveryNote', { id });
  return (
    <Screen
      title={t.title}
      read={read}
      footer={after && <Button label={common.done} onPress={() => navigation.popTo('Home')} />}
    >
      {after && !read.data?.voidedAt && <Notice tone="green" message={t.recorded} />}
      <Loaded read={read}>{(note) => <NoteDetails note={note} />}</Loaded>
    </Screen>
  );
}
