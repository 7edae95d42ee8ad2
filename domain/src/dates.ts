import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getISODay } from 'date-fns/getISODay';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { localeOf, type Language } from './language';

/** A calendar date, `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;

const toDay = (date: Date): Day => lightFormat(date, 'yyyy-MM-dd');

export const plusDays = (day: Day, days: number): Day => toDay(addDays(parseISO(day), days));
export const plusMonths = (day: Day, months: number): Day => toDay(addMonths(parseISO(day), months));
export const laterOf = (one: Day, other: Day): Day => (one > other ? one : other);
export const firstOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`;
export const lastOfMonth = (day: Day): Day => toDay(lastDayOfMonth(parseISO(day)));

/** The month's weeks, Monday first, with null for the days of its neighbours. */
export function weeksOfMonth(day: Day): (Day | null)[][] {
  const first = firstOfMonth(day);
  const lead = getISODay(parseISO(first)) - 1;
  const length = Number(lastOfMonth(day).slice(8));
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const offset = week * 7 + weekday - lead;
      return offset >= 0 && offset < length ? plusDays(first, offset) : null;
    }),
  );
}

/** Only a zone's own name, spelt exactly, since PostgreSQL and every phone must know it too. */
export function isTimeZone(name: string): boolean {
  try {
    return (
      /^[A-Z]/.test(name) && new Intl.DateTimeFormat('en-GB', { timeZone: name }).resolvedOptions().timeZone === name
    );
  } catch {
    return false;
  }
}

// The time-zone libraries ask Intl for offsets in ways that Hermes does not answer, so we read the wall clock.
const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

function wallClock(instant: Date | string | number, timeZone: string): string {
  let format = wallClockFormats.get(timeZone);
  if (!format) {
    const [month, day, hour, minute] = Array<'2-digit'>(4).fill('2-digit');
    format = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month,
      day,
      hour,
      minute,
      hourCycle: 'h23',
    });
    wallClockFormats.set(timeZone, format);
  }
  return format.format(new Date(instant)).replace(/^(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\D+(\d+).*$/, '$3-$2-$1T$4:$5');
}

export const dayIn = (instant: Date | string, timeZone: string): Day => wallClock(instant, timeZone).slice(0, 10);

/** `HH:mm` on that zone's clocks. */
export const timeIn = (instant: Date | string, timeZone: string): string => wallClock(instant, timeZone).slice(11);

const DAY_MS = 86_400_000;

/** When that zone's clocks show this day and time. A repeated time is its first; a skipped one moves forward. */
export function instantAt(day: Day, time: string, timeZone: string): Date {
  const wanted = `${day}T${time}`;
  const asUtc = Date.parse(`${wanted}Z`);
  const withOffsetOf = (near: number): number => asUtc - (Date.parse(`${wallClock(near, timeZone)}Z`) - near);
  const before = withOffsetOf(asUtc - DAY_MS);
  const after = withOffsetOf(asUtc + DAY_MS);
  return new Date([before, after].find((instant) => wallClock(instant, timeZone) === wanted) ?? before);
}

/** `31/05/2029`, as both countries write it. */
export const formatDay = (day: Day): string => day.split('-').reverse().join('/');

export const formatInstant = (instant: Date | string, timeZone: string): string =>
  `${formatDay(dayIn(instant, timeZone))} ${timeIn(instant, timeZone)}`;

function spell(day: Day, language: Language, parts: Intl.DateTimeFormatOptions): string {
  const text = new Date(`${day}T12:00Z`).toLocaleDateString(localeOf[language], { ...parts, timeZone: 'UTC' });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Martes, 12 de enero" */
export const spellDay = (day: Day, language: Language): string =>
  spell(day, language, { weekday: 'long', day: 'numeric', month: 'long' });

/** "Enero de 2027" */
export const spellMonth = (day: Day, language: Language): string =>
  spell(day, language, { month: 'long', year: 'numeric' });
