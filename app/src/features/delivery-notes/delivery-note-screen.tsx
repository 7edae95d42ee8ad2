import type { DeliveryNote } from '@iol/contract';
import { describeAddress, describeProduct, formatDay, formatInstant } from '@iol/domain';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useClient, useRead } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import {
  Badge,
  Button,
  Card,
  Detail,
  ListCard,
  ListRow,
  Loaded,
  Notice,
  Screen,
  SurgeryHeadingText,
  Text,
  useAppNavigation,
  useLabelText,
  type ScreenProps,
} from '../../ui';
import { strings } from './strings';

function NoteDetails({ note }: { note: DeliveryNote }): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const labelText = useLabelText();
  const { parties, restock } = note;
  return (
    <>
      <Card gap="none">
        <Text variant="caption">{formatInstant(note.createdAt, useClient().timeZone)}</Text>
        <Text variant="title" selectable>
          {note.number}
        </Text>
      </Card>
      <ListCard>
        {note.lines.map((line) => (
          <ListRow key={line.stockItemId} title={describeProduct(line.product)} subtitle={labelText(line)} />
        ))}
        {restock && (
          <ListRow
            icon={Truck}
            title={t.restock}
            subtitle={restock.address ? t.dueOn(formatDay(restock.deliveryDate)) : t.waitsForAddress}
            trailing={<Badge tone="brand" label={words.orderStatus[restock.status]} />}
          />
        )}
      </ListCard>
      {note.surgery && (
        <Card>
          <SurgeryHeadingText surgery={note.surgery} />
          <Detail label={words.role.surgeon} value={note.surgeonName} />
          <Detail label={t.scannedBy} value={note.scannedByName} />
          {note.overrides.map((reason) => (
            <Notice key={reason} tone="amber" message={words.reason[reason]} />
          ))}
          <Detail label={t.overrideReason} value={note.overrideReason} />
        </Card>
      )}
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
      {after && <Notice tone="green" message={t.recorded} />}
      <Loaded read={read}>{(note) => <NoteDetails note={note} />}</Loaded>
    </Screen>
  );
}
