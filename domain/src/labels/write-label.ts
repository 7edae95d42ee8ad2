import type { Day } from '../dates';
import type { Unit } from '../stock/unit';
import { SEPARATOR } from './element-string';

export type Labelled = Pick<Unit, 'gtin' | 'expiry' | 'lot' | 'serial'>;

/** The code of a reported lens may have given no expiry. */
type KnownLabel = Omit<Labelled, 'expiry'> & { expiry: Day | null };

const yymmdd = (day: Day): string => day.slice(2).replace(/-/g, '');

/** The full UDI as people read it: `(01)…(17)…(10)…(21)…`. */
export function writeUdi({ gtin, expiry, lot, serial }: KnownLabel): string {
  const parts = [`(01)${gtin}`, expiry && `(17)${yymmdd(expiry)}`, lot && `(10)${lot}`, serial && `(21)${serial}`];
  return parts.filter(Boolean).join('');
}

/** The UDI as a scanner reads it from the DataMatrix. */
export function writeElementString({ gtin, expiry, lot, serial }: KnownLabel): string {
  const variable = [lot && `10${lot}`, serial && `21${serial}`].filter(Boolean);
  return `01${gtin}${expiry ? `17${yymmdd(expiry)}` : ''}${variable.join(SEPARATOR)}`;
}
