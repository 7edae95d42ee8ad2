import type { Unit } from '../stock/unit';
import { SEPARATOR } from './element-string';

export type Labelled = Pick<Unit, 'gtin' | 'expiry' | 'lot' | 'serial'>;

const yymmdd = (unit: Labelled): string => unit.expiry.slice(2).replace(/-/g, '');

/** The full UDI as people read it: `(01)…(17)…(10)…(21)…`. */
export function writeUdi(unit: Labelled): string {
  const parts = [
    `(01)${unit.gtin}(17)${yymmdd(unit)}`,
    unit.lot && `(10)${unit.lot}`,
    unit.serial && `(21)${unit.serial}`,
  ];
  return parts.filter(Boolean).join('');
}

/** The UDI as a scanner reads it from the DataMatrix. */
export function writeElementString(unit: Labelled): string {
  const variable = [unit.lot && `10${unit.lot}`, unit.serial && `21${unit.serial}`].filter(Boolean);
  return `01${unit.gtin}17${yymmdd(unit)}${variable.join(SEPARATOR)}`;
}
