import type { Day } from './dates';
import type { VerdictColour } from './implants/verdict';
import type { Translations } from './language';
import { isExpired, isOnShelf, type Unit } from './stock/unit';

export const returnReasons = ['not_needed', 'wrong_power', 'damaged_pack', 'expired', 'recalled', 'other'] as const;
export type ReturnReason = (typeof returnReasons)[number];

export const returnOutcomes = ['pending', 'accepted', 'rejected', 'withdrawn'] as const;
export type ReturnOutcome = (typeof returnOutcomes)[number];

export const returnDecisions = ['accepted', 'rejected'] as const satisfies ReturnOutcome[];
export type ReturnDecision = (typeof returnDecisions)[number];

export const returnStatuses = [...returnOutcomes, 'partly_accepted'] as const;
export type ReturnStatus = (typeof returnStatuses)[number];

/** A return is pending while any of its lines is. */
export function returnStatusOf(lines: { outcome: ReturnOutcome }[]): ReturnStatus {
  const has = (outcome: ReturnOutcome): boolean => lines.some((line) => line.outcome === outcome);
  if (has('pending')) return 'pending';
  if (has('accepted')) return lines.every((line) => line.outcome === 'accepted') ? 'accepted' : 'partly_accepted';
  return has('rejected') ? 'rejected' : 'withdrawn';
}

/** Where a rejected or withdrawn unit goes. One with broken packaging may not be sterile, so it stays off the shelf. */
export const statusWhenKept = (reason: ReturnReason): 'in_stock' | 'damaged' =>
  reason === 'damaged_pack' ? 'damaged' : 'in_stock';

/** Whether an accepted unit may be shipped again. The clinic saw the box, so its word on expiry counts too. */
export const staysSaleable = (unit: Pick<Unit, 'expiry'> & { reason: ReturnReason }, today: Day): boolean =>
  unit.reason !== 'damaged_pack' && unit.reason !== 'expired' && !isExpired(unit, today);

/** Expiry and recalls are reasons to return a unit, so they never refuse one. */
export function judgeForReturn(unit: Pick<Unit, 'status'>): VerdictColour {
  if (!isOnShelf(unit)) return 'red';
  return unit.status === 'reserved' ? 'amber' : 'green';
}

export const countUnits = (lines: { qty: number }[]): number => lines.reduce((sum, line) => sum + line.qty, 0);

export const needsReasonText = (reason: ReturnReason | undefined): boolean => reason === 'other';

export const returnReasonsFor = (unit: Pick<Unit, 'recalled'>): ReturnReason[] =>
  returnReasons.filter((reason) => reason !== 'recalled' || unit.recalled);

export function suggestReturnReason(unit: Pick<Unit, 'expiry' | 'recalled'>, today: Day): ReturnReason | undefined {
  if (unit.recalled) return 'recalled';
  return isExpired(unit, today) ? 'expired' : undefined;
}

interface ReturnWords {
  numbered(number: number): string;
  supplierComment(comment: string): string;
  kept: Record<ReturnType<typeof statusWhenKept>, string>;
  reason: Record<ReturnReason, string>;
  status: Record<ReturnStatus, string>;
}

export const returnWords: Translations<ReturnWords> = {
  es: {
    numbered: (number) => `Devolución n.º ${number}`,
    supplierComment: (comment) => `Comentario del proveedor: ${comment}`,
    kept: { in_stock: 'Vuelve a su stock', damaged: 'Queda como dañada: no la implante' },
    reason: {
      not_needed: 'No se necesita',
      wrong_power: 'Potencia incorrecta',
      damaged_pack: 'Envase dañado',
      expired: 'Caducada',
      recalled: 'Retirada del mercado',
      other: 'Otro motivo',
    },
    status: {
      pending: 'Pendiente',
      accepted: 'Aceptada',
      rejected: 'Rechazada',
      withdrawn: 'Cancelada',
      partly_accepted: 'Aceptada en parte',
    },
  },
  pt: {
    numbered: (number) => `Devolução n.º ${number}`,
    supplierComment: (comment) => `Comentário do fornecedor: ${comment}`,
    kept: { in_stock: 'Volta ao seu stock', damaged: 'Fica como danificada: não a implante' },
    reason: {
      not_needed: 'Não é necessária',
      wrong_power: 'Potência errada',
      damaged_pack: 'Embalagem danificada',
      expired: 'Fora de validade',
      recalled: 'Produto em recolha',
      other: 'Outro motivo',
    },
    status: {
      pending: 'Pendente',
      accepted: 'Aceite',
      rejected: 'Recusada',
      withdrawn: 'Cancelada',
      partly_accepted: 'Aceite em parte',
    },
  },
};
