import type { Decimal } from '@iol/domain';
import { cellFaults, Unreadable } from '../faults';
import { readText, type CellReader, type DecimalMark, type OnDecimalMark } from './text';

const notations: [DecimalMark, RegExp][] = [
  [',', /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d+))?$/],
  ['.', /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d+))?$/],
];

function readUnsigned(text: string, onDecimalMark: OnDecimalMark): Decimal {
  if (/^\d+$/.test(text)) return text;
  const readings = notations.flatMap(([mark, pattern]) => {
    const [all, whole = '', fraction = ''] = pattern.exec(text) ?? [];
    return all ? { mark, whole: whole.replace(/\D/g, '') || '0', fraction } : [];
  });
  const reading = readings.find(({ fraction }) => fraction) ?? readings[0];
  if (!reading) throw new Unreadable(cellFaults.notANumber);
  if (/[.,]/.test(text)) onDecimalMark(reading.mark, readings.length === 1);
  return `${reading.whole}.${reading.fraction}`.replace(/\.?0*$/, '');
}

const MAX_NUMBER_LENGTH = 40;
// Accountants also write a minus behind, or brackets.
const NEGATIVE = /^[-−–] ?(.*)$|^(.*?) ?-$|^\((.*)\)$/;

const decimalIn =
  (unit: RegExp): CellReader<Decimal> =>
  (cell, onDecimalMark) => {
    if (typeof cell === 'number') return String(Number(Number(cell.toPrecision(15)).toFixed(8)));
    const text = readText(cell).replace(unit, '');
    if (text.length > MAX_NUMBER_LENGTH) throw new Unreadable(cellFaults.notANumber);
    if (/\dE[+-]\d/i.test(text)) throw new Unreadable(cellFaults.lostDigits);
    if (NEGATIVE.test(text)) return `-${readUnsigned(text.replace(NEGATIVE, '$1$2$3'), onDecimalMark)}`;
    return readUnsigned(text.replace(/^\+ ?/, ''), onDecimalMark);
  };

export const readPower = decimalIn(/ ?(D|dpt)$/i);
export const readPrice = decimalIn(/ ?(€|EUR) ?/i);
export const readQuantity = decimalIn(/ ?(uds?|un|unid)\.?$/i);
const readPercent = decimalIn(/ ?%$/);

export const readTotal: CellReader<Decimal> = (cell, onDecimalMark) => {
  const total = readPrice(cell, onDecimalMark);
  if (/\.\d{3}/.test(total)) throw new Unreadable(cellFaults.notCents);
  return total;
};

export const readWhole: CellReader<number> = (cell, onDecimalMark) => {
  const whole = Number(readQuantity(cell, onDecimalMark));
  if (!Number.isInteger(whole)) throw new Unreadable(cellFaults.notWhole);
  return whole;
};

export const readRate: CellReader<Decimal> = (cell, onDecimalMark) => {
  const rate = readPercent(cell, onDecimalMark);
  if (rate.startsWith('0.') && !String(cell).endsWith('%')) throw new Unreadable(cellFaults.ambiguousRate);
  return rate;
};
