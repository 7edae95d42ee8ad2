import { MAX_RECEIVED_BOXES, type ShipmentDetail, type ShipmentLine } from '@iol/contract';
import { keyOfBox, matchReceipt, type ArrivedBox, type BoxIdentity, type Product, type Receipt } from '@iol/domain';
import { useCollector, type Collector } from '../../ui';
import { pileOfShipment } from './shipment-piles';
import { useStrangers } from './use-strangers';

export interface ScannedBox extends ArrivedBox {
  product: Product | null;
  /** How many like it are on their way. */
  awaited: number;
  isUnexpected: boolean;
  remove(): void;
  setQty?(qty: number): void;
  setDamaged(qty: number): void;
}

export interface ReceiptDraft {
  collector: Collector;
  boxes: ScannedBox[];
  receipt: Receipt<ShipmentLine>;
  unscanned: ShipmentLine[];
}

type DamagedByBox = Record<string, number>;

function tally(keys: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

export function useReceipt({ id: shipmentId, lines }: ShipmentDetail): ReceiptDraft {
  const units = lines.flatMap((line) =>
    Array<ShipmentLine & BoxIdentity>(line.qty).fill({ ...line, gtin: line.product.gtin }),
  );
  const awaited = tally(units.filter(({ outcome }) => outcome === 'in_transit').map(keyOfBox));
  const collected = useCollector<DamagedByBox>({
    id: pileOfShipment(shipmentId),
    details: {},
    receiving: true,
    maxLines: MAX_RECEIVED_BOXES,
    judge: (unit) => (awaited.has(keyOfBox(unit)) ? 'green' : 'amber'),
  });
  const { details: damaged, setDetails: setDamaged } = collected;
  const { collector, strangers } = useStrangers(collected, lines);

  const known = collector.lines.map(({ unit, qty }) => ({
    ...unit,
    qty,
    remove: () => collector.remove(unit),
    setQty: unit.serial ? undefined : (count: number) => collector.setQty(unit, count),
  }));
  const unknown = strangers.map((box) => ({
    ...box,
    qty: 1,
    product: units.find(({ gtin }) => gtin === box.gtin)?.product ?? null,
  }));
  const arrived = [...unknown, ...known].map((box) => {
    const key = keyOfBox(box);
    return {
      ...box,
      awaited: awaited.get(key) ?? 0,
      damaged: Math.min(damaged[key] ?? 0, box.qty),
      setDamaged: (count: number) => setDamaged({ ...damaged, [key]: count }),
    };
  });

  const receipt = matchReceipt(units, arrived);
  const unexpected = new Set(receipt.unexpected.map(keyOfBox));
  const left = tally(receipt.rest.map(({ id }) => id));
  return {
    collector,
    receipt,
    boxes: arrived.map((box) => ({ ...box, isUnexpected: unexpected.has(keyOfBox(box)) })),
    unscanned: lines.map((line) => ({ ...line, qty: left.get(line.id) ?? 0 })).filter(({ qty }) => qty > 0),
  };
}
