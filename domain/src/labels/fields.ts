import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import type { Day } from '../dates';
import { fitsFormat, leadingIdentifier } from './application-identifiers';
import { toGtin14 } from './gtin';

/** What a label says about a unit. */
export interface LabelFields {
  gtin?: string;
  expiry?: Day;
  lot?: string;
  serial?: string;
}

function readDate(yymmdd: string, today: Day): Day | null {
  const month = yymmdd.slice(2, 4);
  if (month < '01' || month > '12') return null;

  // GS1 section 7.12: the year lies from 49 years back to 50 ahead.
  const earliestYear = Number(today.slice(0, 4)) - 49;
  const year = earliestYear + ((Number(yymmdd.slice(0, 2)) - (earliestYear % 100) + 100) % 100);

  const lastDay = String(getDaysInMonth(new Date(year, Number(month) - 1)));
  const day = yymmdd.endsWith('00') ? lastDay : yymmdd.slice(4);
  return day <= lastDay ? `${year}-${month}-${day}` : null;
}

/** One GS1 element: null when it breaks the rules, and empty when it is valid but of no use to us. */
export function readElement(ai: string, value: string, today: Day): LabelFields | null {
  const identifier = leadingIdentifier(ai);
  if (identifier?.ai !== ai || !fitsFormat(value, identifier.format)) return null;

  if (ai === '01') return toGtin14(value) ? { gtin: value } : null;
  if (ai === '10') return { lot: value };
  if (ai === '21') return { serial: value };
  if (!/^1[123567]$/.test(ai)) return {};

  const day = readDate(value, today);
  if (!day) return null;
  return ai === '17' ? { expiry: day } : {};
}

/** Null when a part is invalid, or when two parts give one field different values. */
export function joinFields(parts: (LabelFields | null)[]): LabelFields | null {
  const joined: LabelFields = {};
  for (const part of parts) {
    if (!part) return null;
    for (const [field, value] of Object.entries(part) as [keyof LabelFields, string][]) {
      if ((joined[field] ??= value) !== value) return null;
    }
  }
  return joined;
}
