import type { Failure, Output } from '@iol/contract';
import type { IdentifyReason, Unit, VerdictColour } from '@iol/domain';

export interface CollectedLine {
  unit: Unit;
  /** More than one only for a unit with no serial. */
  qty: number;
}

export interface RefusedScan {
  /** The code itself, when it named no unit. */
  key: string;
  reason: IdentifyReason | 'wrong_status' | 'full';
  unit: Unit | null;
}

export interface UncheckedScan {
  code: string;
  failure: Failure;
}

/** Every scan ends in one of these lists, or as the duplicate. Lines and refusals come newest first. */
export interface Collection {
  lines: CollectedLine[];
  refused: RefusedScan[];
  /** For each code that fits several boxes, its candidates. The user answers the oldest first. */
  choices: Unit[][];
  unchecked: UncheckedScan[];
  /** The last unit taken, if it was already in the list. */
  duplicate: Unit | null;
  /** The codes that the server has yet to answer. */
  checking: string[];
}

export const countScans = ({ lines, refused, choices, unchecked, checking }: Collection): number =>
  lines.length + refused.length + choices.length + unchecked.length + checking.length;

export interface CollectionRules {
  maxLines: number;
  /** Red refuses the unit for its status; amber takes it with a warning vibration. */
  judge(unit: Unit): VerdictColour;
}

export type Step = [changes: Partial<Collection>, signal: VerdictColour];

/** Units without a serial are interchangeable within product and lot, so they share a line. */
const keyOf = (unit: Unit): string => (unit.serial === null ? `${unit.gtin} ${unit.lot ?? ''}` : unit.id);

function refuse({ refused }: Collection, scan: RefusedScan): Step {
  return [{ refused: [scan, ...refused.filter(({ key }) => key !== scan.key)] }, 'red'];
}

export function takeUnit(collection: Collection, unit: Unit, rules: CollectionRules): Step {
  const { lines, refused } = collection;
  const key = keyOf(unit);
  if (lines.some((line) => keyOf(line.unit) === key)) return [{ duplicate: unit }, 'amber'];

  const verdict = rules.judge(unit);
  if (verdict === 'red') return refuse(collection, { key, unit, reason: 'wrong_status' });
  if (lines.length >= rules.maxLines) return refuse(collection, { key, unit, reason: 'full' });
  return [{ lines: [{ unit, qty: 1 }, ...lines], refused: refused.filter((scan) => scan.key !== key) }, verdict];
}

export function takeAnswer(
  collection: Collection,
  { code, reason, item, candidates }: Output<'identifyScan'> & { code: string },
  rules: CollectionRules,
): Step {
  if (reason === 'ambiguous') return [{ choices: [...collection.choices, candidates] }, 'amber'];
  if (reason || !item) return refuse(collection, { key: code, unit: item, reason: reason ?? 'not_in_stock' });

  // Scanning the DataMatrix of a box answers the question that its 1D code raised. A listed box, seen again, does not.
  const [asked, ...later] = collection.choices;
  const [changes, signal] = takeUnit(collection, item, rules);
  const isAnswer = !changes.duplicate && asked?.some((unit) => keyOf(unit) === keyOf(item));
  return [isAnswer ? { ...changes, choices: later } : changes, signal];
}
