import { identifyReasons } from '../labels/identify-unit';

export const overridableReasons = ['lens_differs', 'reserved_elsewhere'] as const;
export type OverridableReason = (typeof overridableReasons)[number];

export const reasons = [
  ...identifyReasons,
  ...overridableReasons,
  'not_received',
  'already_used',
  'expired',
  'recalled',
  'wrong_kind',
  'injector_required',
  'injector_incompatible',
  'surgery_closed',
] as const;
export type Reason = (typeof reasons)[number];

export const warnings = ['no_plan', 'plan_unconfirmed', 'backup', 'compare_with_box'] as const;
export type Warning = (typeof warnings)[number];

export interface Verdict {
  ok: boolean;
  reason: Reason | null;
  warnings: Warning[];
  /** Every refusal that a typed reason would have to cover; empty when the refusal is final. */
  overridable: OverridableReason[];
}

export type VerdictColour = 'green' | 'amber' | 'red';

export function colourOf(verdict: Verdict): VerdictColour {
  if (!verdict.ok) return 'red';
  return verdict.warnings.length > 0 ? 'amber' : 'green';
}
