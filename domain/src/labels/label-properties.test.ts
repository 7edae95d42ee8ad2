import fc from 'fast-check';
import { SEPARATOR } from './element-string';
import { gs1CheckDigit } from './gtin';
import { identifyUnit, possibleSerials } from './identify-unit';
import { MAX_CODE_LENGTH, readLabel } from './read-label';

fc.configureGlobal({ seed: 7, numRuns: Number(process.env.LABEL_RUNS ?? 500) });

const today = '2027-01-08';
const textOf = (characters, minLength, maxLength) =>
  fc.string({ unit: fc.constantFrom(...characters), minLength, maxLength, size: 'max' });

const CHARACTER_SET_82 = `!"%&'()*+,-./0123456789:;<=>?ABCDEFGHIJKLMNOPQRSTUVWXYZ_abcdefghijklmnopqrstuvwxyz`;
// Values made of the digits of identifiers are the ones that can be split in many ways.
const value = fc.oneof(textOf(CHARACTER_SET_82, 1, 20), textOf('0123456789', 1, 20), textOf('01249', 1, 20));
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 3 });

const fields = fc.record({
  gtin: textOf('0123456789', 13, 13).map((digits) => digits + gs1CheckDigit(digits)),
  expiry: fc
    .date({ min: new Date('2000-01-01'), max: new Date('2070-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10)),
  lot: maybe(value),
  serial: maybe(value),
});

const unusedElements = [
  ['11', '240312'],
  ['20', '12'],
  ['30', '1'],
  ['240', 'SN6AT4255'],
  ['422', '276'],
];

/** A label's fields, and its elements in any order among some that we do not use. */
const labels = fc.tuple(fields, fc.subarray(unusedElements)).chain(([label, unused]) => {
  const { gtin, expiry, lot, serial } = label;
  const used = [
    ['01', gtin],
    ['17', expiry.slice(2).replaceAll('-', '')],
    ['10', lot],
    ['21', serial],
  ];
  const all = [...used, ...unused].filter(([, text]) => text);
  return fc.shuffledSubarray(all, { minLength: all.length }).map((elements) => ({ label, elements }));
});

const isPredefinedLength = (ai) => ['01', '11', '17', '20'].includes(ai);

const joinedBy = (separator) => (elements) =>
  elements
    .map(([ai, text], index) => ai + text + (isPredefinedLength(ai) || index === elements.length - 1 ? '' : separator))
    .join('');

function asDigitalLink(elements) {
  const inPath = ['01', '10', '21'].flatMap((wanted) => elements.filter(([ai]) => ai === wanted));
  const write = (parts, within, between) =>
    parts.map(([ai, text]) => ai + within + encodeURIComponent(text)).join(between);
  return `https://id.example/${write(inPath, '/', '/')}?${write(
    elements.filter((each) => !inPath.includes(each)),
    '=',
    '&',
  )}`;
}

const wholeForms = [
  ...[SEPARATOR, '<GS>', '{GS}', '~', '|', '^]'].map(joinedBy),
  ...[SEPARATOR, ']d2', ']C1', ']Q3', '+d2'].map(
    (prefix) => (elements) => `${prefix}${joinedBy(SEPARATOR)(elements)}\r\n`,
  ),
  ...['', ' '].map((space) => (elements) => elements.map(([ai, text]) => `(${ai})${space}${text}`).join(space)),
  asDigitalLink,
];
const withSeparatorsLost = joinedBy('');

test('any text is read without throwing, into a bounded number of readings and serials', () => {
  const pieces = [
    '01',
    '10',
    '21',
    '17',
    '290531',
    '09521234500018',
    '(',
    ')',
    '/',
    '%',
    SEPARATOR,
    'https://a/01/',
    '91',
  ];
  const codes = fc.oneof(
    fc.string({ unit: 'binary', maxLength: MAX_CODE_LENGTH + 10, size: 'max' }),
    textOf(pieces, 0, 150),
    textOf(['10', '21', '91'], 30, 60),
    fc
      .tuple(labels, fc.constantFrom(asDigitalLink, ...wholeForms), textOf('%(\0\ud800', 1, 2))
      .map(([{ elements }, write, damage]) => write(elements) + damage),
  );
  fc.assert(
    fc.property(codes, (code) => {
      const label = readLabel(code, today);
      expect(label.readings.length).toBeLessThan(100);
      expect(possibleSerials(label).length).toBeLessThan(1000);
      expect(identifyUnit(label, [], []).item).toBeNull();
    }),
  );
});

test('a label reads back as it was encoded, in every form and order of fields', () =>
  fc.assert(
    fc.property(labels, fc.constantFrom(...wholeForms), ({ label, elements }, write) => {
      expect(readLabel(write(elements), today).readings[0]).toEqual({ ...label, guessed: false });
    }),
  ));

const unitOf = ({ gtin, expiry, lot = null, serial = null }, id) => ({
  id,
  gtin,
  expiry,
  lot,
  serial,
  status: 'in_stock',
});
const ofOneBox = labels.filter(({ label }) => label.serial || label.lot);

/** Units that the label could be mistaken for: each misreading of it, and its near misses. */
function lookalikesOf(label, elements) {
  const { serial, lot } = label;
  const near = [serial?.toUpperCase(), serial?.toLowerCase(), serial?.slice(0, -1), `0${serial}`, lot, undefined];
  const others = [
    ...readLabel(withSeparatorsLost(elements), today).readings.map((reading) => ({
      ...label,
      lot: undefined,
      serial: undefined,
      ...reading,
    })),
    ...near.map((other) => ({ ...label, serial: other || undefined })),
    { ...label, gtin: '09521234500018' },
  ];
  const identity = (each) => JSON.stringify([each.gtin, each.serial ?? [each.lot?.toUpperCase()]]);
  return others.filter((other) => (other.serial || other.lot) && identity(other) !== identity(label)).map(unitOf);
}

test('a whole label identifies exactly its own unit, and never another', () =>
  fc.assert(
    fc.property(ofOneBox, fc.constantFrom(...wholeForms), ({ label, elements }, write) => {
      const read = readLabel(write(elements), today);
      const mistaken = lookalikesOf(label, elements).filter((other) => identifyUnit(read, [other], []).exact);

      expect(mistaken).toEqual([]);
      expect(identifyUnit(read, [unitOf(label, 'own')], [])).toMatchObject({ item: { id: 'own' }, exact: true });
    }),
  ));

test('a label that lost its separators is never exactly another unit, while its own is in stock', () =>
  fc.assert(
    fc.property(ofOneBox, ({ label, elements }) => {
      const read = readLabel(withSeparatorsLost(elements), today);
      const mistaken = lookalikesOf(label, elements).filter((other) => {
        const { item, exact } = identifyUnit(read, [other, unitOf(label, 'own')], []);
        return exact && item === other;
      });
      expect(mistaken).toEqual([]);
    }),
  ));
