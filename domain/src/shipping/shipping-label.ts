import type { Day } from '../dates';
import { readLabel } from '../labels/read-label';
import type { Labelled } from '../labels/write-label';

export type ShippingLabelFault = 'unreadable' | 'ambiguous' | 'incomplete';

/** A shipped unit's record is made from its label, so there is no stock to settle a doubtful reading against. */
export function readShippingLabel(code: string, today: Day): Labelled | ShippingLabelFault {
  const { readings } = readLabel(code, today);
  const [label, ...others] = readings.flatMap(({ gtin, expiry, serial = null, lot = null }) =>
    gtin && expiry && (serial || lot) ? { gtin, expiry, serial, lot } : [],
  );
  if (!label) return readings.length > 0 ? 'incomplete' : 'unreadable';
  return others.length > 0 ? 'ambiguous' : label;
}
