import type { Decimal } from './money';

export const productKinds = ['lens', 'injector'] as const;
export type ProductKind = (typeof productKinds)[number];

export interface Optics {
  model: string;
  dioptre: Decimal | null;
  cylinder: Decimal | null;
}

export interface Product extends Optics {
  id: string;
  gtin: string;
  kind: ProductKind;
  preloaded: boolean;
  injectorIds: string[];
}

export function opticalDifferences(one: Optics, other: Optics): (keyof Optics)[] {
  const differences: (keyof Optics)[] = [];
  if (one.model !== other.model) differences.push('model');
  if (Number(one.dioptre) !== Number(other.dioptre)) differences.push('dioptre');
  if (Number(one.cylinder) !== Number(other.cylinder)) differences.push('cylinder');
  return differences;
}

/** `+21,50 D`: always a sign and two decimals. */
export function formatPower(power: Decimal): string {
  const value = Number(power);
  return `${value < 0 ? '−' : '+'}${Math.abs(value).toFixed(2).replace('.', ',')}\u00a0D`;
}

/** `cil. +2,25 D`, in both languages; empty for a lens that is not toric. */
export function formatCylinder(cylinder: Decimal | null): string {
  return cylinder && Number(cylinder) !== 0 ? `cil.\u00a0${formatPower(cylinder)}` : '';
}

/** `+19,00 D cil. +2,25 D`; empty for an injector. */
export function describePower({ dioptre, cylinder }: Omit<Optics, 'model'>): string {
  return dioptre === null ? '' : `${formatPower(dioptre)} ${formatCylinder(cylinder)}`.trim();
}

export function describeProduct(product: Optics): string {
  return `${product.model} ${describePower(product)}`.trim();
}
