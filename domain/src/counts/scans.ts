import { grouped } from '../grouped';
import { identifyUnit, possibleSerials, type Identifiable, type Identification } from '../labels/identify-unit';
import type { Label } from '../labels/read-label';
import { keyOfBox, type BoxIdentity } from '../shipping';
import { isOnShelf, type Unit } from '../stock/unit';

export const MAX_COUNT_BOXES = 20_000;

/** A serial, or a lot of units with none, that the rep saw. */
export interface CountScan {
  /** From `keyOfBox`, so that every way of reading one box is the same scan. */
  box: string;
  code: string;
  /** Zero once undone. */
  qty: number;
  changedAt: string;
}

export const isLot = ({ box }: CountScan): boolean => /^(\d+ )?lot /.test(box);

export interface CountExtent {
  warehouseId: string;
  /** Empty for all of them. */
  models: string[];
}

export function isExpectedIn({ warehouseId, models }: CountExtent, unit: Unit): boolean {
  const isOfModels = models.length === 0 || models.includes(unit.product.model);
  return isOnShelf(unit) && unit.warehouseId === warehouseId && isOfModels;
}

function indexBy<Item>(items: Item[], keysOf: (item: Item) => (string | null | undefined)[]): Map<string, Item[]> {
  const index = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) {
      if (!key) continue;
      const others = index.get(key);
      if (others) others.push(item);
      else index.set(key, [item]);
    }
  }
  return index;
}

export const byBox = <Item extends BoxIdentity>(units: Item[]): Map<string, Item[]> => grouped(units, keyOfBox);

/** `identifyUnit` for many labels: each meets only the units that it could mean. */
export function lookUpAmong<Item extends Identifiable>(units: Item[]): (label: Label) => Identification<Item> {
  const index = indexBy(units, ({ gtin, serial, lot }) => [gtin, serial, lot?.toUpperCase()]);
  return (label) => {
    const partial = label.readings.flatMap(({ gtin, serial, lot }) => (serial ? [] : [gtin ?? lot?.toUpperCase()]));
    const keys = [...possibleSerials(label), label.text.toUpperCase(), ...partial];
    return identifyUnit(label, [...new Set(keys.flatMap((key) => (key && index.get(key)) || []))], []);
  };
}

/** What a label says of a box that has no record. */
export function boxOnLabel({ readings: [reading], text, freeForm }: Label): BoxIdentity {
  if (freeForm && !reading?.gtin) return { gtin: '', serial: text, lot: null };
  return { gtin: reading?.gtin ?? '', serial: reading?.serial ?? null, lot: reading?.lot ?? null };
}
