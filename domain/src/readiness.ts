import type { Day } from './dates';
import { isExpired, type Unit } from './stock/unit';
import { primaryOf, type PlanRole } from './surgery';

export const readinesses = ['ready', 'on_its_way', 'no_lens'] as const;
export type Readiness = (typeof readinesses)[number];

export interface PlanSupply {
  role: PlanRole;
  heldUnit: Pick<Unit, 'expiry' | 'recalled'> | null;
  onOrder: boolean;
}

export function readinessOfLine({ heldUnit, onOrder }: PlanSupply, surgeryDay: Day): Readiness {
  if (heldUnit && !heldUnit.recalled && !isExpired(heldUnit, surgeryDay)) return 'ready';
  return onOrder ? 'on_its_way' : 'no_lens';
}

/** A surgery is as ready as its primary lens. */
export function readinessOf(plan: PlanSupply[], surgeryDay: Day): Readiness {
  const primary = primaryOf(plan);
  return primary ? readinessOfLine(primary, surgeryDay) : 'no_lens';
}
