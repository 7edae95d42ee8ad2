import type { Product } from './product';

export const eyes = ['OD', 'OS'] as const;
export type Eye = (typeof eyes)[number];

export const surgeryStatuses = ['scheduled', 'done', 'cancelled'] as const;
export type SurgeryStatus = (typeof surgeryStatuses)[number];

export const planRoles = ['primary', 'backup'] as const;
export type PlanRole = (typeof planRoles)[number];

export interface PlannedLens {
  role: PlanRole;
  product: Product;
}

export const PATIENT_REF_MAX_LENGTH = 20;

export const mightBeName = (patientRef: string): boolean => /\s\p{L}/u.test(patientRef.trim());

export interface OperatedEye {
  patientRef: string;
  eye: Eye;
}

// Phones capitalise what is typed, and desks do not.
const isSamePatient = (one: OperatedEye, other: OperatedEye): boolean =>
  one.patientRef.toUpperCase() === other.patientRef.toUpperCase();

/** A lens is calculated for one eye of one patient, and its plan holds for no other. */
export const isSameEye = (one: OperatedEye, other: OperatedEye): boolean =>
  isSamePatient(one, other) && one.eye === other.eye;

export const isOtherEye = (one: OperatedEye, other: OperatedEye): boolean =>
  isSamePatient(one, other) && one.eye !== other.eye;

/** What the user had in view when choosing a lens. */
export interface SeenSurgery extends OperatedEye {
  primaryProductId?: string;
}

/** A choice made hours ago offline must not land on another eye, or replace a lens that the user never saw. */
export function isAsSeen(surgery: OperatedEye & { plan: PlannedLens[] }, seen: SeenSurgery, role?: PlanRole): boolean {
  const replaced = role === 'primary' && primaryOf(surgery.plan);
  return isSameEye(surgery, seen) && (!replaced || replaced.product.id === seen.primaryProductId);
}

/** A second lens must say whether it replaces the primary or backs it up. */
export function checkPlanAddition(
  surgery: { status: SurgeryStatus; plan: PlannedLens[] },
  product: Product,
  role: PlanRole | undefined,
): 'surgery_closed' | 'not_a_lens' | 'plan_role_required' | null {
  if (surgery.status !== 'scheduled') return 'surgery_closed';
  if (product.kind !== 'lens') return 'not_a_lens';
  return !role && primaryOf(surgery.plan) ? 'plan_role_required' : null;
}

export function primaryOf<Line extends { role: PlanRole }>(plan: Line[]): Line | undefined {
  return plan.find((line) => line.role === 'primary');
}

/** A surgery with an implant reopens only when that implant is voided. */
export const canReopen = (surgery: { status: SurgeryStatus; hasImplant: boolean }): boolean =>
  surgery.status !== 'scheduled' && !surgery.hasImplant;

export const needsConfirming = (surgery: { planConfirmed: boolean; plan: PlannedLens[] }): boolean =>
  !surgery.planConfirmed && surgery.plan.length > 0;
