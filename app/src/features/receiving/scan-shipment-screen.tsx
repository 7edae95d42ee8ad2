import type { ShipmentDetail } from '@iol/contract';
import { keyOfBox, shippingWords } from '@iol/domain';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api';
import { useStrings } from '../../i18n';
import {
  Badge,
  Button,
  Card,
  CollectingScanner,
  Fill,
  LeaveGuard,
  ListCard,
  Loaded,
  Row,
  Screen,
  Text,
  type ScreenProps,
} from '../../ui';
import { FinishSheet } from './finish-sheet';
import { LineRow } from './line-row';
import { ScannedBoxCard } from './scanned-box-card';
import { strings } from './strings';
import { useReceipt } from './use-receipt';

// A first consignment has hundreds of boxes, and drawing them all would slow every scan.
const ROWS_AT_A_TIME = 20;

function Section<Item>({
  title,
  items,
  children,
}: {
  title: string;
  items: Item[];
  children(shown: Item[]): ReactNode;
}): ReactNode {
  const t = useStrings(strings);
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  if (items.length === 0) return null;
  return (
    <>
      <Text variant="label" role="heading">
        {title}
      </Text>
      {children(items.slice(0, limit))}
      {items.length > limit && (
        <Button
          look="plain"
          label={t.showMore(items.length - limit)}
          onPress={() => setLimit(limit + ROWS_AT_A_TIME)}
        />
      )}
    </>
  );
}

function ScanShipment({ shipment }: { shipment: ShipmentDetail }): ReactNode {
  const t = useStrings(strings);
  const words = useStrings(shippingWords);
  const draft = useReceipt(shipment.lines);
  const [isFinishing, setFinishing] = useState(false);
  const { collector, boxes, receipt, unscanned } = draft;

  const progress = (
    <Card>
      <Row wrap>
        <Fill minWidth={160}>
          <Text variant="power" aria-live="polite">
            {t.progress(shipment.inTransit - receipt.rest.length, shipment.inTransit)}
          </Text>
        </Fill>
        {unscanned.length === 0 && <Badge tone="green" icon={Check} label={t.complete} />}
      </Row>
    </Card>
  );
  const footer = <Button label={t.finish} disabled={!collector.isSettled} onPress={() => setFinishing(true)} />;
  return (
    <Screen title={words.shipment(shipment.document)} pinned={progress} footer={footer}>
      <CollectingScanner collector={collector} statusRefusal={words.outcome.unexpected} paused={isFinishing} />
      <Section title={t.scanned} items={boxes}>
        {(shown) => shown.map((box) => <ScannedBoxCard key={keyOfBox(box)} box={box} />)}
      </Section>
      <Section title={t.unscanned} items={unscanned}>
        {(shown) => (
          <ListCard>
            {shown.map((line) => (
              <LineRow key={line.id} line={line} />
            ))}
          </ListCard>
        )}
      </Section>
      {isFinishing && <FinishSheet shipment={shipment} draft={draft} onClose={() => setFinishing(false)} />}
      <LeaveGuard when={shipment.inTransit > 0 && (boxes.length > 0 || !collector.isSettled)} />
    </Screen>
  );
}

export function ScanShipmentScreen({ id }: ScreenProps<'ScanShipment'>): ReactNode {
  const t = useStrings(strings);
  const read = useRead('getIncomingShipment', { id });
  if (read.data) return <ScanShipment shipment={read.data} />;
  return (
    <Screen title={t.title}>
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}
