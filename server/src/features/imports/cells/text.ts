import { formatDay, tidyPostalCode, toGtin14 } from '@iol/domain';
import { cellFaults, Unreadable } from '../faults';
import type { Cell } from '../table/table';

export type DecimalMark = ',' | '.';

/** Hears which decimal mark each number uses. In `1.234` it is only a guess. */
export type OnDecimalMark = (mark: DecimalMark, isCertain: boolean) => void;

/** Gets a tidy cell that is not empty. Throws `Unreadable`. */
export type CellReader<Value = unknown> = (cell: Cell, onDecimalMark: OnDecimalMark) => Value;

/** Drops what the eye cannot see, so that values which look alike are alike. */
export function tidyCell(cell: Cell): Cell {
  if (typeof cell !== 'string' || /^[!-~]*$/.test(cell)) return cell;
  return cell
    .normalize()
    .replace(/(?!\u200D\p{So})\p{Cf}|\cZ|\0/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A word without its case, accents and punctuation. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');

export const showCell = (cell: Cell): string =>
  cell instanceof Date ? formatDay(cell.toISOString().slice(0, 10)) : String(cell).slice(0, 60);

// Excel keeps 15 digits.
const FIRST_ROUNDED_NUMBER = 1e15;
const FORMULA_ERROR = /^#(N\/[AD]|[¡¿]?[\p{Lu}/0]+[!?]|#+)$/u;
// The replacement character, or UTF-8 that Excel opened as Windows-1252 and saved again.
const DAMAGED_LETTER = /\uFFFD|Ã[¡-¿‘“‰‡]/;

export function readText(cell: Cell): string {
  if (cell instanceof Date) throw new Unreadable(cellFaults.becameDate);
  if (typeof cell === 'number') {
    if (cell >= FIRST_ROUNDED_NUMBER) throw new Unreadable(cellFaults.lostDigits);
    return String(Number(cell.toPrecision(15)));
  }
  if (FORMULA_ERROR.test(cell)) throw new Unreadable(cellFaults.formulaError);
  if (DAMAGED_LETTER.test(cell)) throw new Unreadable(cellFaults.lostLetters);
  return cell;
}

/** For what may be all digits. A lot such as `24E05` is no exponent: Excel writes those with a sign. */
export function readCode(cell: Cell): string {
  const code = readText(cell);
  if (/^\d([.,]\d+E\+?|E\+)\d+$/i.test(code)) throw new Unreadable(cellFaults.lostDigits);
  return code;
}

export function readGtin(cell: Cell): string {
  const digits = readCode(cell).replace(/[.,]00?$|[ .,-]/g, '');
  const gtin = digits.length >= 7 && toGtin14(digits.padStart(14, '0'));
  if (!gtin) throw new Unreadable(cellFaults.notAGtin);
  return gtin;
}

/** Four digits are a Spanish postcode that lost its zero. */
export const readPostalCode = (cell: Cell): string => tidyPostalCode(readCode(cell)).replace(/^\d{4}$/, '0$&');

export const listOf =
  <Value>(read: (cell: Cell) => Value): CellReader<Value[]> =>
  (cell) =>
    readCode(cell)
      .split(/ ?[|;,] ?(?!\d+E\+)/)
      .filter(Boolean)
      .map(read);
