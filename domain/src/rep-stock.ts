import type { Day } from './dates';
import type { VerdictColour } from './implants/verdict';
import { canMove } from './stock/transitions';
import { isExpired, type Unit, type UnitStatus } from './stock/unit';

export const findings = ['found', 'missing', 'damaged'] as const;
export type Finding = (typeof findings)[number];

export const statusAfter = (finding: Finding): UnitStatus => (finding === 'found' ? 'in_stock' : finding);

/** What a rep may record of a unit. It is nothing for an implanted one: an adjustment never overwrites an implant. */
export const possibleFindings = ({ status }: Pick<Unit, 'status'>): Finding[] =>
  findings.filter((finding) => canMove('adjusted', status, statusAfter(finding)));

export type TransferRefusal = 'transfer_reserved' | 'transfer_not_in_stock' | 'transfer_recalled' | 'transfer_expired';

/** A unit unfit for use may be set aside in another warehouse, but never reaches another client. */
export function checkTransfer(
  unit: Pick<Unit, 'status' | 'expiry' | 'recalled'>,
  { toOtherClient, today }: { toOtherClient: boolean; today: Day },
): TransferRefusal | null {
  if (unit.status === 'reserved') return 'transfer_reserved';
  if (!canMove('transferred', unit.status, 'in_stock')) return 'transfer_not_in_stock';
  if (!toOtherClient) return null;
  if (unit.recalled) return 'transfer_recalled';
  return isExpired(unit, today) ? 'transfer_expired' : null;
}

/** Amber is a unit that may move only within its client. */
export function judgeForTransfer(unit: Unit, today: Day): VerdictColour {
  if (checkTransfer(unit, { toOtherClient: false, today })) return 'red';
  return checkTransfer(unit, { toOtherClient: true, today }) ? 'amber' : 'green';
}
