import type { Day } from './dates';
import { translations } from './language';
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

export const planWords = translations({
  es: {
    readiness: { ready: 'Lista', on_its_way: 'En camino', no_lens: 'Sin lente' },
    planRole: { primary: 'Lente prevista', backup: 'Lente de reserva' },
    noPlan: 'Sin lente prevista',
    unconfirmed: 'Por confirmar',
    pickList: 'Lista de preparación',
  },
  pt: {
    readiness: { ready: 'Pronta', on_its_way: 'A caminho', no_lens: 'Sem lente' },
    planRole: { primary: 'Lente prevista', backup: 'Lente de reserva' },
    noPlan: 'Sem lente prevista',
    unconfirmed: 'Por confirmar',
    pickList: 'Lista de preparação',
  },
});
