import { checkAgainstPlan, type SurgeryToCheck } from './implants/check-implant';
import type { OverridableReason } from './implants/verdict';
import { translations } from './language';
import type { Product } from './product';
import { isSameEye, type OperatedEye } from './surgery';

export const implantStatuses = ['live', 'void', 'explanted'] as const;
export type ImplantStatus = (typeof implantStatuses)[number];

export const choosableWasteReasons = [
  'dropped',
  'defective',
  'damaged_in_loading',
  'opened_by_mistake',
  'plan_changed',
  'other',
] as const;
export const wasteReasons = [...choosableWasteReasons, 'implant_voided'] as const;
export type WasteReason = (typeof wasteReasons)[number];

export const packStates = ['sealed', 'opened'] as const;

/** Where a lens is, once the one booked in its place turns out not to have been implanted. */
export const replacedLensStates = ['in_the_eye', 'explanted'] as const;

/** What a typed reason must cover for a lens to move to that surgery. An unknown lens cannot be compared. */
export const overridesToMove = (product: Product | null, to: SurgeryToCheck): OverridableReason[] =>
  product ? checkAgainstPlan({ product, heldFor: null }, to).overridable : [];

type Operation = OperatedEye & Pick<SurgeryToCheck, 'status'> & { startsAt: string };

/** A lens comes out of the eye that it went into, at that surgery or a later one. */
export function checkExplant(
  status: ImplantStatus,
  implantedAt: Operation,
  explantedAt: Operation,
): 'implant_ended' | 'surgery_closed' | 'not_in_this_eye' | null {
  if (status !== 'live') return 'implant_ended';
  if (explantedAt.status === 'cancelled') return 'surgery_closed';
  const isInOrder = Date.parse(implantedAt.startsAt) <= Date.parse(explantedAt.startsAt);
  return isInOrder && isSameEye(implantedAt, explantedAt) ? null : 'not_in_this_eye';
}

export const wasteReasonWords = translations<Record<WasteReason, string>>({
  es: {
    dropped: 'Se cayó o se contaminó',
    defective: 'Defecto de fábrica',
    damaged_in_loading: 'Se dañó al cargar o inyectar',
    opened_by_mistake: 'Se abrió por error',
    plan_changed: 'Cambio de plan durante la cirugía',
    other: 'Otro motivo',
    implant_voided: 'Implante anulado con el envase abierto',
  },
  pt: {
    dropped: 'Queda ou contaminação',
    defective: 'Defeito de fabrico',
    damaged_in_loading: 'Danificou-se ao carregar ou injetar',
    opened_by_mistake: 'Abriu-se por engano',
    plan_changed: 'Mudança de plano durante a cirurgia',
    other: 'Outro motivo',
    implant_voided: 'Implante anulado com a embalagem aberta',
  },
});
