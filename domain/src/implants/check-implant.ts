import type { Day } from '../dates';
import type { Identification } from '../labels/identify-unit';
import { opticalDifferences, type Product, type ProductKind } from '../product';
import { isExpired, isOnShelf } from '../stock/unit';
import type { PlannedLens, SurgeryStatus } from '../surgery';
import type { OverridableReason, Reason, Verdict, Warning } from './verdict';

export type Scanned = Omit<Identification, 'candidates'>;

export interface SurgeryToCheck {
  id: string;
  status: SurgeryStatus;
  plan: PlannedLens[];
  /** False from a change of patient or eye until someone confirms the plan again. */
  planConfirmed: boolean;
}

export interface Theatre {
  today: Day;
  surgery: SurgeryToCheck | null;
  /** The user asked for one more lens on a surgery that is done. */
  anotherLens?: boolean;
}

const refused = (reason: Reason): Verdict => ({ ok: false, reason, warnings: [], overridable: [] });

/** The checks that allow no override, for a lens and an injector alike. */
function checkUnit({ item, reason }: Scanned, kind: ProductKind, today: Day): Reason | null {
  if (!item) return reason ?? 'not_in_stock';
  if (item.status === 'in_transit') return 'not_received';
  if (!isOnShelf(item)) return 'already_used';
  if (isExpired(item, today)) return 'expired';
  if (item.recalled) return 'recalled';
  return reason ?? (item.product.kind === kind ? null : 'wrong_kind');
}

export function checkLens(lens: Scanned, { today, surgery, anotherLens }: Theatre): Verdict {
  const { item } = lens;
  const refusal = checkUnit(lens, 'lens', today);
  if (refusal || !item) return refused(refusal ?? 'not_in_stock');
  if (surgery?.status === 'cancelled' || (surgery?.status === 'done' && !anotherLens)) return refused('surgery_closed');

  const verdict = checkAgainstPlan(item, surgery);
  return lens.exact && item.serial ? verdict : { ...verdict, warnings: [...verdict.warnings, 'compare_with_box'] };
}

export function checkAgainstPlan(
  lens: { product: Product; heldFor: string | null },
  surgery: SurgeryToCheck | null,
): Verdict {
  const plan = surgery?.plan ?? [];
  const matches = plan.filter((line) => opticalDifferences(line.product, lens.product).length === 0);
  const isPrimary = matches.some((line) => line.role === 'primary');

  const overridable: OverridableReason[] = [];
  if (plan.length > 0 && matches.length === 0) overridable.push('lens_differs');
  if (surgery && lens.heldFor && lens.heldFor !== surgery.id && !isPrimary) overridable.push('reserved_elsewhere');

  const warnings: Warning[] = [];
  if (plan.length === 0) warnings.push('no_plan');
  else if (!surgery?.planConfirmed) warnings.push('plan_unconfirmed');
  if (matches.length > 0 && !isPrimary) warnings.push('backup');

  return { ok: overridable.length === 0, reason: overridable[0] ?? null, warnings, overridable };
}

export function checkInjector(injector: Scanned, lens: Product, today: Day): Verdict {
  const refusal = checkUnit(injector, 'injector', today);
  if (refusal) return refused(refusal);
  if (!lens.injectorIds.some((id) => id === injector.item?.product.id)) return refused('injector_incompatible');
  return { ok: true, reason: null, warnings: injector.exact ? [] : ['compare_with_box'], overridable: [] };
}

export interface ImplantToCheck {
  lens: Scanned;
  injector: Scanned | null;
  /** The refusals that the user saw and gave a reason for. */
  overrides: Reason[];
}

/** The confirmation's decision. When it passes, `overridable` lists the refusals that were overridden. */
export function checkImplant({ lens, injector, overrides }: ImplantToCheck, theatre: Theatre): Verdict {
  const verdict = checkLens(lens, theatre);
  if (!lens.item || (!verdict.ok && verdict.overridable.length === 0)) return verdict;

  const unseen = verdict.overridable.find((reason) => !overrides.includes(reason));
  if (unseen) return { ...verdict, reason: unseen };

  if (!injector && !lens.item.product.preloaded) return refused('injector_required');
  const injectorRefusal = injector && checkInjector(injector, lens.item.product, theatre.today).reason;
  return injectorRefusal ? refused(injectorRefusal) : { ...verdict, ok: true, reason: null };
}
