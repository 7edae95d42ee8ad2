const DEEP = 'a list nested 20,000 deep';

/** As JSON, with the nesting that `JSON.stringify` itself could not write. */
export const nestDeeply = (json) => json?.replace(`"${DEEP}"`, '['.repeat(20_000) + ']'.repeat(20_000));

export const LONE_SURROGATE = 'A\ud800B';
export const unstorableTexts = ['A\u0000B', LONE_SURROGATE];

const wrongTypes = {
  string: [7, { toString: 1 }],
  integer: ['seven', 1.5, [1]],
  number: ['seven', [1]],
  boolean: ['yes', 1],
  array: ['list', { length: 1e9 }],
  object: ['record', 7],
};

/** What breaks the field's stated rule, and can be written in a URL. */
export function outOfRange({ type, format, maxLength = 500, maxItems, minimum, maximum }) {
  if (type === 'array') return [Array(maxItems + 1).fill(0)];
  if (type === 'integer') return [minimum - 1, maximum + 1];
  if (type !== 'string') return [];
  const days = ['2027-02-30', '0000-01-01', '9999-12-31'];
  const impossible = { date: days, 'date-time': days.map((day) => `${day}T00:00:00Z`) };
  return ['9'.repeat(maxLength + 1), ...(impossible[format] ?? [])];
}

export const wronglyTyped = ({ type }) => [...wrongTypes[type], DEEP];

/** What the field's rule allows and nobody expects. */
export function extremes({ type, format, maxLength, minimum, maximum }, example) {
  if (type === 'array') return [[], ...(example ? [[...example, ...example]] : [])];
  if (type === 'integer') return [minimum, maximum];
  if (format === 'date') return ['1970-01-01', '2199-12-31'];
  if (format === 'date-time') return ['1970-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999999-12:00'];
  if (format === 'uuid') return ['00000000-0000-0000-0000-000000000000'];
  return maxLength ? ['9'.repeat(maxLength), `'"\\%_{$1}\n👁\u202e`, '__proto__'] : [];
}
