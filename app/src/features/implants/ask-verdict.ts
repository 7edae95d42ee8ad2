import type { Input, ScanCheck } from '@iol/contract';
import type { Unit } from '@iol/domain';
import { acceptedLens, type Checked, type FlowEvent, type Scan, type ScanFlow } from './scan-flow';

export type CheckScan = (input: Input<'checkScan'>) => Promise<ScanCheck>;

const unitsOf = ({ item, candidates }: ScanCheck): Unit[] => (item ? [item] : candidates);

function isLens(check: ScanCheck): boolean {
  const units = unitsOf(check);
  return units.length > 0 && units.every(({ product }) => product.kind === 'lens');
}

const isSameBox = (check: ScanCheck, lens: Unit): boolean =>
  isLens(check) && check.reason !== 'label_mismatch' && unitsOf(check).every(({ id }) => id === lens.id);

/** A lens that fits the server's plan is not green while this device knows of another plan. */
export const doubtPlan = (check: ScanCheck): ScanCheck =>
  check.ok && isLens(check)
    ? { ...check, warnings: [...new Set(['plan_unconfirmed' as const, ...check.warnings])] }
    : check;

export async function asLens(ask: CheckScan, scan: Scan): Promise<Checked> {
  return {
    scan,
    check: await ask({ ...scan.input, surgeryId: scan.surgery.id, anotherLens: scan.addition?.anotherLens }),
  };
}

/** The verdict on a scan just made. `isKnownLens` says that the catalogue lists its GTIN as a lens. */
export async function verdictOn(ask: CheckScan, flow: ScanFlow, scan: Scan, isKnownLens: boolean): Promise<FlowEvent> {
  const lens = acceptedLens(flow);
  if (lens && !lens.product.preloaded) {
    const check = await ask({ ...scan.input, lensItemId: lens.id });
    if (!isLens(check) && !isKnownLens) return { type: 'injectorChecked', checked: { scan, check } };
    // Another barcode of the same box adds nothing to a lens that was read whole.
    const wasReadWhole = !flow.lens?.check?.warnings.includes('compare_with_box');
    if (wasReadWhole && isSameBox(check, lens)) return { type: 'sameLensSeen' };
  }
  // A lens shown in place of the injector takes the first one's place, and gets its own verdict.
  const { check } = await asLens(ask, scan);
  // The server's clock is surer than the device's.
  return { type: 'lensChecked', checked: { scan: { ...scan, at: check.checkedAt }, check } };
}

/** Fresh verdicts on scans made earlier. */
export async function verdictsAgain(ask: CheckScan, lens: Scan, second: Scan | undefined): Promise<FlowEvent[]> {
  const checked = await asLens(ask, lens);
  const { item } = checked.check;
  if (!second) return [{ type: 'rechecked', checked }];

  const check = await ask({ ...second.input, lensItemId: item?.id });
  if (item && isSameBox(check, item)) return [{ type: 'rechecked', checked }];
  if (!isLens(check) && !item?.product.preloaded)
    return [{ type: 'rechecked', checked, injector: { scan: second, check: item ? check : undefined } }];

  // What waited as the injector is not this lens's. It was the last box in hand, so its verdict is the one to show.
  const other = await asLens(ask, second);
  return [
    { type: 'rechecked', checked },
    { type: 'resumed', kept: { id: second.id, lens: second } },
    { type: 'rechecked', checked: other },
  ];
}
