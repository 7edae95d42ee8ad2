import type { RegisteredDevice, RegisterEntry } from '@iol/contract';
import { deliveryNoteWords, describeProduct, formatDay, formatInstant, unitWords, writeUdi } from '@iol/domain';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useClient, useRead } from '../../api';
import { useStrings, useWords } from '../../i18n';
import {
  Card,
  Detail,
  ListCard,
  ListRow,
  Loaded,
  Notice,
  Row,
  Screen,
  Text,
  useAppNavigation,
  type ScreenProps,
} from '../../ui';
import { RecordPdfButton } from './buttons';
import { strings } from './strings';
import { SurgeryCard } from './surgery-card';

function DeviceCard({ device }: { device: RegisteredDevice }): ReactNode {
  const t = { ...useStrings(strings), ...useStrings(unitWords) };
  const { product, gtin, expiry } = device;
  return (
    <Card>
      <Text variant="strong">{product ? describeProduct(product) : t.unknownLens}</Text>
      <Row wrap gap="l">
        <Detail label={t.serial} value={device.serial} />
        <Detail label={t.lot} value={device.lot} />
        <Detail label={t.expiry} value={expiry && formatDay(expiry)} />
      </Row>
      <Detail label={t.udi} value={gtin && writeUdi({ ...device, gtin })} />
    </Card>
  );
}

function EntryDetails({ entry }: { entry: RegisterEntry }): ReactNode {
  const t = useStrings(strings);
  const noteTitle = useStrings(deliveryNoteWords).title;
  const { reason } = useWords();
  const { timeZone } = useClient();
  const navigation = useAppNavigation();
  const { state, endedAt, endedByName, reportReason, deliveryNote } = entry;
  const ending = [endedAt && formatInstant(endedAt, timeZone), endedByName].filter(Boolean).join(' · ');
  return (
    <>
      {state === 'void' && <Notice tone="red" message={`${t.ending.void}\n${ending}`} />}
      {state === 'explanted' && <Notice tone="neutral" message={`${t.ending.explanted}\n${ending}`} />}
      <SurgeryCard {...entry}>
        <Detail label={t.implantedAt} value={formatInstant(entry.implantedAt, timeZone)} />
        {reportReason && <Notice tone="amber" message={`${t.reportReason}\n${reason[reportReason]}`} />}
        <Detail label={t.lensCode} value={entry.lensCode} />
        <Detail label={t.injectorCode} value={entry.injectorCode} />
      </SurgeryCard>
      <DeviceCard device={entry.lens} />
      {entry.injector && <DeviceCard device={entry.injector} />}
      {deliveryNote && (
        <ListCard>
          <ListRow
            icon={FileText}
            title={deliveryNote.number}
            subtitle={noteTitle}
            onPress={() => navigation.push('DeliveryNote', { id: deliveryNote.id })}
          />
        </ListCard>
      )}
    </>
  );
}

export function EntryScreen({ id }: ScreenProps<'RegisterEntry'>): ReactNode {
  const read = useRead('getRegisterEntry', { id });
  return (
    <Screen
      title={useStrings(strings).record}
      read={read}
      footer={read.data && <RecordPdfButton id={id} look="primary" />}
    >
      <Loaded read={read}>{(entry) => <EntryDetails entry={entry} />}</Loaded>
    </Screen>
  );
}
