import type { Optics } from '../product';
import type { BoxIdentity } from '../shipping';
import type { UnitStatus } from '../stock/unit';

export const countDifferenceKinds = [
  'missing',
  'found',
  'elsewhere',
  'unexpected',
  'unknown',
  'implanted',
  'recalled',
  'expired',
  'mislabelled',
] as const;
export type CountDifferenceKind = (typeof countDifferenceKinds)[number];

export interface CountDifference extends BoxIdentity {
  /** The same for as long as the difference holds. */
  key: string;
  kind: CountDifferenceKind;
  qty: number;
  product: Optics | null;
  /** On record at this client, like the warehouse, which is named only when it is another. */
  status: UnitStatus | null;
  otherWarehouse: string | null;
}

export interface ReportedDifference extends CountDifference {
  /** Null when no adjustment was booked. */
  comment: string | null;
}

export interface CountResult<Difference = CountDifference> {
  expected: number;
  /** Of those expected. */
  counted: number;
  differences: Difference[];
}

type Classed = Pick<CountDifference, 'kind' | 'status'>;

export const isAdjustable = ({ kind }: Classed): boolean => ['missing', 'found', 'elsewhere'].includes(kind);

/** The clinic itself can receive a unit, release it or send it back. */
export function needsSupplier({ kind, status }: Classed): boolean {
  if (kind === 'unexpected') return status === 'returned';
  return ['unknown', 'implanted', 'recalled', 'mislabelled'].includes(kind);
}

export function byDifferenceKind<Difference extends CountDifference>(
  differences: Difference[],
): { kind: CountDifferenceKind; qty: number; lines: Difference[] }[] {
  return countDifferenceKinds.flatMap((kind) => {
    const lines = differences.filter((each) => each.kind === kind);
    return lines.length > 0 ? { kind, qty: lines.reduce((sum, { qty }) => sum + qty, 0), lines } : [];
  });
}
