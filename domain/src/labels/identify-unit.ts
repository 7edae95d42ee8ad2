import { shelfStatuses, unitStatuses, type Unit, type UnitStatus } from '../stock/unit';
import type { Label, Reading } from './read-label';

export type Identifiable = Pick<Unit, 'id' | 'gtin' | 'serial' | 'lot' | 'expiry' | 'status'>;

export const identifyReasons = [
  'unreadable',
  'ambiguous',
  'unknown_product',
  'not_in_stock',
  'label_mismatch',
] as const;
export type IdentifyReason = (typeof identifyReasons)[number];

export interface Identification<Item = Unit> {
  reason: IdentifyReason | null;
  item: Item | null;
  candidates: Item[];
  /** The label named this very unit, with nothing guessed or left out. */
  exact: boolean;
}

// Shorter runs turn up inside any long code by chance.
const MIN_EMBEDDED_SERIAL = 5;
const MAX_SERIAL = 20;

// People type, and caps lock turns, serials into lower case.
const spellings = (serial: string): string[] => [serial, serial.toUpperCase()];
const sameLot = (one: string, other: string): boolean => one.toUpperCase() === other.toUpperCase();

function embeddedSerials({ text, freeForm }: Label): string[] {
  const runs: string[] = [];
  for (let start = 0; freeForm && start < text.length; start++) {
    const lastEnd = Math.min(start + MAX_SERIAL, text.length);
    for (let end = start + MIN_EMBEDDED_SERIAL; end <= lastEnd; end++) runs.push(text.slice(start, end));
  }
  return runs;
}

/** Every serial that the label could mean: `identifyUnit` needs the units that bear them. */
export function possibleSerials(label: Label): string[] {
  const read = label.readings.flatMap((reading) => reading.serial ?? []);
  const itself = /^[ -~]{1,48}$/.test(label.text) ? [label.text] : [];
  return [...new Set([...[...read, ...itself].flatMap(spellings), ...embeddedSerials(label)])];
}

function names(reading: Reading, unit: Identifiable): boolean {
  if (reading.gtin && reading.gtin !== unit.gtin) return false;
  if (unit.serial !== null) return reading.serial !== undefined && spellings(reading.serial).includes(unit.serial);
  return Boolean(reading.gtin && !reading.serial && reading.lot && unit.lot && sameLot(reading.lot, unit.lot));
}

function agrees(reading: Reading, unit: Identifiable): boolean {
  if (reading.expiry && reading.expiry !== unit.expiry) return false;
  return !reading.lot || !unit.lot || sameLot(reading.lot, unit.lot);
}

/** A partial code (a GTIN, or the half of a label with the lot) fits several boxes, so it only offers them. */
function offers(reading: Reading, unit: Identifiable, offered: readonly UnitStatus[]): boolean {
  if (reading.serial || !offered.includes(unit.status) || !agrees(reading, unit)) return false;
  return reading.gtin ? reading.gtin === unit.gtin : Boolean(reading.lot && unit.lot);
}

/** Units without a serial are interchangeable within product and lot; the most usable one stands for the rest. */
function withoutTwins<Item extends Identifiable>(units: Item[]): Item[] {
  const usableFirst = [...units].sort((a, b) => unitStatuses.indexOf(a.status) - unitStatuses.indexOf(b.status));
  const distinct = new Map<string, Item>();
  for (const unit of usableFirst) {
    const identity = unit.serial === null ? `${unit.gtin} ${unit.lot ?? ''}` : unit.id;
    if (!distinct.has(identity)) distinct.set(identity, unit);
  }
  return [...distinct.values()].sort((a, b) => (a.serial ?? a.expiry).localeCompare(b.serial ?? b.expiry));
}

function whyNotFound(label: Label, knownGtins: readonly string[]): IdentifyReason {
  const gtins = label.readings.flatMap((reading) => reading.gtin ?? []);
  if (gtins.length > 0 && !gtins.some((gtin) => knownGtins.includes(gtin))) return 'unknown_product';
  return label.readings.length > 0 || label.freeForm ? 'not_in_stock' : 'unreadable';
}

/** Finds the unit that a label means among one client's units. Neither plan nor status ever breaks a tie. */
export function identifyUnit<Item extends Identifiable>(
  label: Label,
  units: Item[],
  knownGtins: readonly string[],
  offered: readonly UnitStatus[] = shelfStatuses,
): Identification<Item> {
  const readings = [...label.readings, { serial: label.text, guessed: true }];
  const named = units.filter((unit) => readings.some((reading) => names(reading, unit)));
  const [first, ...others] = withoutTwins(named);

  if (first && others.length === 0) {
    const fitting = (unit: Item): Reading[] => readings.filter((each) => names(each, unit) && agrees(each, unit));
    const [item] = withoutTwins(named.filter((unit) => fitting(unit).length > 0));
    if (!item) return { reason: 'label_mismatch', item: first, candidates: [], exact: false };
    const exact = fitting(item).some(
      ({ gtin, serial, guessed }) => gtin && !guessed && (serial ?? null) === item.serial,
    );
    return { reason: null, item, candidates: [], exact };
  }

  const embedded = embeddedSerials(label);
  // With no camera, the lot is all that a nurse can type of a cartridge.
  const isTypedLot = (unit: Item): boolean => offers({ lot: label.text, guessed: true }, unit, offered);
  const isOffered = (unit: Item): boolean =>
    (unit.serial === null ? isTypedLot(unit) : embedded.includes(unit.serial)) ||
    label.readings.some((reading) => offers(reading, unit, offered));
  const candidates = withoutTwins(first ? named : units.filter(isOffered));
  const reason = candidates.length > 0 ? 'ambiguous' : whyNotFound(label, knownGtins);
  return { reason, item: null, candidates, exact: false };
}
