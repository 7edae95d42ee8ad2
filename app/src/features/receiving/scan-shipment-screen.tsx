import type { ShipmentDetail } from '@iol/contract';
import { keyOfBox, shippingWords } from '@iol/domain';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api';
import { useStrings } from '../../i18n';
import {
  Badge,
  Button,
  CollectingScanner,
  LeaveGuard,
  ListCard,
  LoadedScreen,
  ScanProgress,
  Screen,
  Subheading,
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
      <Subheading>{title}</Subheading>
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
  const draft = useReceipt(shipment);
  const [isFinishing, setFinishing] = useState(false);
  const { collector, boxes, receipt, unscanned } = draft;

  const progress = (
    <ScanProgress count={shipment.inTransit - receipt.rest.length} of={shipment.inTransit}>
      {unscanned.length === 0 && <Badge tone="green" icon={Check} label={t.complete} />}
    </ScanProgress>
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
      <LeaveGuard when={shipment.inTransit > 0 && !collector.isEmpty} onDiscard={collector.forget} />
    </Screen>
  );
}

export function ScanShipmentScreen({ id }: ScreenProps<'ScanShipment'>): ReactNode {
  return (
    <LoadedScreen title={useStrings(strings).title} read={useRead('getIncomingShipment', { id })}>
      {(shipment) => <ScanShipment shipment={shipment} />}
    </LoadedScreen>
  );
}
