import type { Day } from '../dates';
import type { Label } from '../labels/read-label';
import type { Optics } from '../product';
import { checkTransfer } from '../rep-stock';
import { keyOfBox, type BoxIdentity } from '../shipping';
import { isExpired, isOnShelf, type Unit } from '../stock/unit';
import type { CountDifference, CountDifferenceKind, CountResult } from './differences';
import { boxOnLabel, byBox, isExpectedIn, lookUpAmong, type CountExtent, type CountScan } from './scans';

export interface CountUnit extends Unit {
  /** It was used, received or moved after the count began, so it may or may not have been there to scan. */
  moved: boolean;
}

export interface CountFacts extends CountExtent {
  today: Day;
  /** Each box's quantity in the warehouse when the count began. */
  opening: Map<string, number>;
  units: CountUnit[];
  /** By GTIN, to name a box that has no record. */
  products: Map<string, Optics>;
  scans: (Pick<CountScan, 'box' | 'qty'> & { label: Label })[];
}

export type DifferenceOfUnits = CountDifference & { units: Unit[] };

interface Sighting {
  qty: number;
  label: BoxIdentity;
  mislabelled: boolean;
}

function readSightings({ scans, units, opening }: CountFacts, known: Map<string, unknown>): Map<string, Sighting> {
  const lookUp = lookUpAmong(units);
  const sightings = new Map<string, Sighting>();
  for (const { label, ...scan } of scans) {
    const { item, reason } = lookUp(label);
    // The phone knows only the boxes that it expects, but only the phone knows which of them the rep picked.
    const box = item && !known.has(scan.box) && !opening.has(scan.box) ? keyOfBox(item) : scan.box;
    if (scan.qty <= (sightings.get(box)?.qty ?? 0)) continue;
    sightings.set(box, { qty: scan.qty, label: boxOnLabel(label), mislabelled: reason === 'label_mismatch' });
  }
  return sightings;
}

/** What it means to see this unit in the warehouse. */
function surpriseOf(unit: CountUnit, { warehouseId, today }: CountFacts): CountDifferenceKind | null {
  if (unit.status === 'missing') return 'found';
  if (unit.moved || (isOnShelf(unit) && unit.warehouseId === warehouseId)) return null;
  if (!checkTransfer(unit, { toOtherClient: false, today })) return 'elsewhere';
  return unit.status === 'implanted' ? 'implanted' : 'unexpected';
}

function faultOf(unit: Unit, today: Day): CountDifferenceKind | null {
  if (!isOnShelf(unit) && unit.status !== 'missing') return null;
  if (unit.recalled) return 'recalled';
  return isExpired(unit, today) ? 'expired' : null;
}

/** A lot's units look alike, so those seen are taken to be the likeliest to be there. Used ones never are. */
function likeliestFirst(units: CountUnit[], facts: CountFacts): CountUnit[] {
  const isHere = (unit: Unit): boolean => unit.warehouseId === facts.warehouseId;
  const likelihoods: ((unit: CountUnit) => boolean)[] = [
    (unit) => !unit.moved && isHere(unit) && unit.status === 'reserved',
    (unit) => !unit.moved && isHere(unit) && unit.status === 'in_stock',
    (unit) => isExpectedIn(facts, unit),
    (unit) => unit.moved && unit.status !== 'missing',
    (unit) => isHere(unit) && ['pending_return', 'damaged'].includes(unit.status),
    (unit) => isHere(unit) && unit.status === 'missing',
    (unit) => unit.status === 'in_transit',
    (unit) => unit.status === 'in_stock',
    (unit) => unit.serial !== null || unit.status === 'missing',
  ];
  return [...new Set(likelihoods.flatMap((fits) => units.filter(fits)))];
}

/** Units given to another client during the count have no record here any more, but may have been scanned first. */
function lessGivenAway(qty: number, openingQty: number, units: CountUnit[], facts: CountFacts): number {
  const unsurprising = units.filter((unit) => !surpriseOf(unit, facts)).length;
  const lostMeanwhile = units.filter((unit) => unit.moved && unit.status === 'missing').length;
  const givenAway = Math.max(0, openingQty - unsurprising - lostMeanwhile);
  return Math.max(Math.min(qty, unsurprising), qty - givenAway);
}

function describe(kind: CountDifferenceKind, unit: Unit, { warehouseId }: CountExtent): DifferenceOfUnits {
  const { gtin, serial, lot, status, product } = unit;
  return {
    key: `${kind} ${keyOfBox(unit)} ${status}${unit.warehouseId === warehouseId ? '' : ` ${unit.warehouseId}`}`,
    kind,
    gtin,
    serial,
    lot,
    status,
    product: { model: product.model, dioptre: product.dioptre, cylinder: product.cylinder },
    otherWarehouse: unit.warehouseId === warehouseId ? null : unit.warehouseName,
    qty: 0,
    units: [],
  };
}

/** Holds what the rep saw against the records as they are now. */
export function reviewCount(facts: CountFacts): CountResult<DifferenceOfUnits> {
  const boxes = byBox(facts.units);
  const sightings = readSightings(facts, boxes);
  const differences = new Map<string, DifferenceOfUnits>();
  let [counted, unseen] = [0, 0];

  function note(kind: CountDifferenceKind | null, unit: Unit): void {
    if (!kind) return;
    const described = describe(kind, unit, facts);
    const difference = differences.get(described.key) ?? described;
    difference.qty = difference.units.push(unit);
    differences.set(difference.key, difference);
  }

  for (const box of new Set([...boxes.keys(), ...sightings.keys()])) {
    const sighting = sightings.get(box);
    const [record] = boxes.get(box) ?? [];
    const units = likeliestFirst(boxes.get(box) ?? [], facts);
    const qtySeen = lessGivenAway(sighting?.qty ?? 0, facts.opening.get(box) ?? 0, units, facts);
    const seen = units.slice(0, qtySeen);
    const missing = units.slice(seen.length).filter((unit) => isExpectedIn(facts, unit) && !unit.moved);
    counted += seen.filter((unit) => isExpectedIn(facts, unit)).length;
    unseen += missing.length;

    for (const unit of missing) note('missing', unit);
    if (!sighting) continue;
    for (const unit of seen) {
      note(surpriseOf(unit, facts), unit);
      note(faultOf(unit, facts.today), unit);
      if (sighting.mislabelled) note('mislabelled', unit);
    }

    const { gtin, serial, lot } = record ?? sighting.label;
    const qty = (serial ? Math.min(qtySeen, 1) : qtySeen) - units.length;
    if (qty <= 0) continue;
    const key = `unknown ${box}`;
    const noRecord = { product: facts.products.get(gtin) ?? null, status: null, otherWarehouse: null, units: [] };
    differences.set(key, { key, kind: 'unknown', gtin, serial, lot, qty, ...noRecord });
  }
  return { expected: counted + unseen, counted, differences: [...differences.values()] };
}
