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
