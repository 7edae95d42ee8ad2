import type { Day } from '@iol/domain';
import { isExists } from 'date-fns/isExists';
import { cellFaults, Unreadable } from '../faults';
import type { Cell } from '../table/table';
import { fold, readText } from './text';

const monthNames = Array.from({ length: 12 }, (_, month) =>
  ['es', 'pt', 'en'].map((locale) => fold(new Date(2000, month).toLocaleDateString(locale, { month: 'long' }))),
);

const monthNamed = (word: string): number =>
  word.length < 3 ? 0 : monthNames.findIndex((names) => names.some((name) => name.startsWith(fold(word)))) + 1;

const TIME = /(T|,? )\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]\.? ?m\.?| ?[+-]\d\d(:?\d\d)?|Z)?$/i;
const isDigits = (text: string): boolean => /^\d+$/.test(text);

function toYearMonthDay(text: string): string[] {
  if (/^(19|20)\d{6}$/.test(text)) return [text.slice(0, 4), text.slice(4, 6), text.slice(6)];
  if (/^\d{5}([.,]\d+)?$/.test(text)) throw new Unreadable(cellFaults.unformattedDay);

  const parts = text.split(/[ ,./–-]+/).filter((part) => !/^(del?)?$/i.test(part));
  if (parts.length === 2 && /\d/.test(text)) throw new Unreadable(cellFaults.noDayOfMonth);
  if (parts.length !== 3) throw new Unreadable(cellFaults.notADay);

  const [first = '', second = '', third = ''] = parts;
  if (!isDigits(first)) return [third, first, second];
  if (first.length === 4) return parts;
  if (Number(first) <= 12 && Number(second) > 12) throw new Unreadable(cellFaults.monthFirst);
  return [third, second, first];
}

/** Day first, as both countries write it, unless the year or a month's name leads. */
export function readDay(cell: Cell): Day {
  if (cell instanceof Date) {
    if (cell.lacksDay) throw new Unreadable(cellFaults.noDayOfMonth);
    return cell.toISOString().slice(0, 10);
  }
  const text = readText(cell);
  // Midnight in Iberia is still the day before in UTC.
  if (/T2[23]:[\d:.]+Z$/.test(text)) throw new Unreadable(cellFaults.universalTime);

  const [writtenYear = '', writtenMonth = '', day = ''] = toYearMonthDay(text.replace(TIME, ''));
  const year = writtenYear.length === 2 ? `20${writtenYear}` : writtenYear;
  const month = isDigits(writtenMonth) ? Number(writtenMonth) : monthNamed(writtenMonth);
  if (!isExists(Number(year), month - 1, Number(day))) throw new Unreadable(cellFaults.notADay);
  return `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
}
