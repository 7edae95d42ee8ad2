import type { ShipmentLine } from '@iol/contract';
import { keyOfBox, readLabel, type BoxIdentity } from '@iol/domain';
import { useToday } from '../../api';
import type { Collector } from '../../ui';

type RefusedScan = Collector['refused'][number];

interface Strangers {
  strangers: (BoxIdentity & { remove(): void })[];
  /** The same collector, without the strangers among its refusals. */
  collector: Collector;
}

/** Boxes that are not this client's but bear a device's label. Any other code could be a patient's, and stays refused. */
export function useStrangers(collector: Collector, expected: ShipmentLine[]): Strangers {
  const today = useToday();

  function boxOf({ key: code, unit }: RefusedScan): BoxIdentity | null {
    const { gtin, serial = null, lot = null } = (unit ? undefined : readLabel(code, today).readings[0]) ?? {};
    const isPartialCode = !serial && (!lot || expected.some((line) => line.serial && line.product.gtin === gtin));
    return gtin && !isPartialCode ? { gtin, serial, lot } : null;
  }

  const scans = collector.refused.flatMap((scan) => {
    const box = boxOf(scan);
    return box ? { scan, box, key: keyOfBox(box) } : [];
  });
  const strangers = [...new Map(scans.map(({ key, box }) => [key, box]))].map(([key, box]) => ({
    ...box,
    remove: () => collector.dismiss(scans.filter((each) => each.key === key).map(({ scan }) => scan)),
  }));
  return { strangers, collector: { ...collector, refused: collector.refused.filter((scan) => !boxOf(scan)) } };
}
