import type { Day } from '../dates';
import { leadingIdentifier } from './application-identifiers';
import { joinFields, readElement, type LabelFields } from './fields';

export const SEPARATOR = '\u001d';

/** The one reading by GS1's rules: a field of variable length runs to the next separator. */
export function readElementString(text: string, today: Day): LabelFields | null {
  const parts: (LabelFields | null)[] = [];
  for (let rest of text.split(SEPARATOR)) {
    while (rest) {
      const identifier = leadingIdentifier(rest);
      if (!identifier) return null;
      const { ai, format } = identifier;
      const end = format.min === format.max ? ai.length + format.max : rest.length;
      parts.push(readElement(ai, rest.slice(ai.length, end), today));
      rest = rest.slice(end);
    }
  }
  return joinFields(parts);
}

// Real labels stay far below both; the limits keep a crafted string from costing time.
const MAX_GUESSED_LENGTH = 120;
const MAX_GUESSES = 48;

/** Every valid reading of a string whose separators may have been lost. */
export function guessElementString(text: string, today: Day): LabelFields[] {
  if (text.length > MAX_GUESSED_LENGTH) return [];
  const known = new Map<number, LabelFields[]>([[text.length, [{}]]]);

  function readingsFrom(start: number): LabelFields[] {
    const readings = known.get(start) ?? splitAt(start);
    known.set(start, readings);
    return readings;
  }

  function splitAt(start: number): LabelFields[] {
    const identifier = leadingIdentifier(text.slice(start, start + 4));
    if (!identifier) return [];
    const valueStart = start + identifier.ai.length;
    const lastEnd = Math.min(valueStart + identifier.format.max, text.length);

    const distinct = new Map<string, LabelFields>();
    for (let end = valueStart + identifier.format.min; end <= lastEnd && distinct.size < MAX_GUESSES; end++) {
      const tails = readingsFrom(end).slice(0, MAX_GUESSES);
      const head = tails.length > 0 ? readElement(identifier.ai, text.slice(valueStart, end), today) : null;
      for (const tail of tails) {
        const fields = joinFields([head, tail]);
        if (fields) distinct.set([fields.gtin, fields.expiry, fields.lot, fields.serial].join(SEPARATOR), fields);
      }
    }
    return [...distinct.values()];
  }

  return readingsFrom(0);
}
