import type { RecalledDevice, RecalledUnit } from '@iol/contract';
import { describeProduct, formatDay, isOnShelf, permissions, recallWords, unitWords } from '@iol/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useIsAllowed, usePages, type PagedRead } from '../../api';
import { useStrings, useWords } from '../../i18n';
import {
  Badge,
  Button,
  Card,
  Divider,
  EmptyState,
  Loaded,
  Row,
  Stack,
  SurgeryHeadingText,
  Text,
  useAppNavigation,
} from '../../ui';
import { strings } from './strings';

function DeviceText({ device }: { device: RecalledDevice & Partial<RecalledUnit> }): ReactNode {
  const [label, words] = [useStrings(unitWords), useStrings(recallWords)];
  const { product, serial, lot, expiry, qty = 1 } = device;
  const details = [
    serial && `${label.serial} ${serial}`,
    lot && `${label.lot} ${lot}`,
    device.reported && words.reported,
  ];
  return (
    <Stack gap="xs">
      <Text variant="strong">{(qty > 1 ? `${qty} × ` : '') + describeProduct(product)}</Text>
      <Text variant="caption" selectable>
        {details.filter(Boolean).join(' · ')}
      </Text>
      {expiry ? <Text variant="caption">{`${label.expiry} ${formatDay(expiry)}`}</Text> : null}
      <Row gap="s" wrap>
        <Badge tone={isOnShelf(device) ? 'red' : 'neutral'} label={useWords().unitStatus[device.status]} />
        {device.lotUnknown && <Badge tone="amber" label={words.lotUnknown} />}
        {isOnShelf(device) && <Text variant="caption">{device.warehouseName}</Text>}
      </Row>
    </Stack>
  );
}

interface PagesProps<Item> {
  read: PagedRead<{ items: Item[] }>;
  empty: string;
  children(item: Item): ReactNode;
}

function Pages<Item>({ read, empty, children }: PagesProps<Item>): ReactNode {
  const t = useStrings(strings);
  return (
    <>
      <Loaded read={read}>
        {({ items }) => (items.length === 0 ? <EmptyState icon={ShieldCheck} title={empty} /> : items.map(children))}
      </Loaded>
      {read.hasMore && <Button look="secondary" label={t.more} busy={read.isFetching} onPress={read.loadMore} />}
    </>
  );
}

export function RecalledUnits({ id }: { id: string }): ReactNode {
  return (
    <Pages read={usePages('listRecalledUnits', { id })} empty={useStrings(strings).noUnits}>
      {(unit) => (
        <Card key={unit.id}>
          <DeviceText device={unit} />
        </Card>
      )}
    </Pages>
  );
}

export function RecalledSurgeries({ id }: { id: string }): ReactNode {
  const navigation = useAppNavigation();
  const mayOpen = useIsAllowed(permissions.theatre);
  return (
    <Pages read={usePages('listRecalledSurgeries', { id })} empty={useStrings(strings).noSurgeries}>
      {(surgery) => (
        <Card key={surgery.id} onPress={mayOpen ? () => navigation.navigate('Surgery', { id: surgery.id }) : undefined}>
          <SurgeryHeadingText surgery={surgery} />
          <Divider />
          {surgery.devices.map((device, index) => (
            <DeviceText key={index} device={device} />
          ))}
        </Card>
      )}
    </Pages>
  );
}
