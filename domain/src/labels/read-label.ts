import type { Day } from '../dates';
import { guessElementString, readElementString, SEPARATOR } from './element-string';
import type { LabelFields } from './fields';
import { hasGtinShape, toGtin14 } from './gtin';
import { readBracketed, readDigitalLink } from './written-forms';

export interface Reading extends LabelFields {
  /** True when the reading supposes a separator that the string does not hold. */
  guessed: boolean;
}

export interface Label {
  /** The code without what the scanner added. */
  text: string;
  /** Its valid GS1 readings, the plain one first. */
  readings: Reading[];
  /** Whether it could be a serial or a maker's own code, rather than GS1 (sound or broken) or no code at all. */
  freeForm: boolean;
}

export const MAX_CODE_LENGTH = 500;

// "]d2" and the like. A scanner set to a US keyboard types "]" as "+" in Spain and as "´" in Portugal.
const SYMBOLOGY_PREFIX = /^(\][A-Za-z]\d|[+´](d2|C1|Q3|e0|E0))/;
// What scanners type for the separator. None of the single characters is allowed inside a GS1 field.
const SEPARATOR_STAND_IN = /<GS>|\{GS\}|\[GS\]|\^\]|[~@|^#␝↔è]/g;

function readPlainly(text: string, today: Day): (LabelFields | null)[] {
  if (text.startsWith('(')) return [readBracketed(text.split(SEPARATOR).join(' '), today)];
  // Fourteen digits that start with 01 are an element string cut short, even when the check digit happens to fit.
  const gtin = /^01\d{12}$/.test(text) ? null : toGtin14(text);
  return [gtin ? { gtin } : null, readElementString(text, today)];
}

/** Reads whatever a camera, a keyboard scanner or a person gave. Never throws. */
export function readLabel(code: string, today: Day): Label {
  const text = code.length > MAX_CODE_LENGTH ? '' : code.trim().replace(SYMBOLOGY_PREFIX, '');
  const separated = text.replace(SEPARATOR_STAND_IN, SEPARATOR);

  const plain = /^https?:/i.test(text) ? [readDigitalLink(text, today)] : readPlainly(separated, today);
  // A string that holds a separator has lost none.
  const guesses = separated.includes(SEPARATOR) ? [] : guessElementString(separated, today);

  const readings: Reading[] = [];
  for (const fields of [...plain, ...guesses]) {
    if (!fields || Object.keys(fields).length === 0 || readings.some((other) => saysTheSame(other, fields))) continue;
    readings.push({ ...fields, guessed: !plain.includes(fields) });
  }

  const resemblesGs1 = hasGtinShape(text) || /^01\w{14}/.test(text);
  return { text, readings, freeForm: !resemblesGs1 && /^[\w+$./-]{1,48}$/.test(text) };
}

function saysTheSame(one: LabelFields, other: LabelFields): boolean {
  return one.gtin === other.gtin && one.expiry === other.expiry && one.lot === other.lot && one.serial === other.serial;
}
