import { identifyUnit } from './identify-unit';
import { readLabel } from './read-label';

const [lens, otherLens, injector] = ['09521234500018', '09521234500025', '09521234543213'];
const unit = (id, fields = {}) => ({
  id,
  gtin: lens,
  serial: id,
  lot: null,
  expiry: '2029-05-31',
  status: 'in_stock',
  ...fields,
});
const cartridge = (id, fields = {}) => unit(id, { gtin: injector, serial: null, lot: 'FAB1', ...fields });

function identify(code, units) {
  const found = identifyUnit(readLabel(code, '2027-01-08'), units, [lens, otherLens, injector]);
  return { ...found, item: found.item?.id, candidates: found.candidates.map(({ id }) => id) };
}

test('GTIN and serial identify a unit exactly, though another product shares the serial', () => {
  const units = [unit('SN7K2'), unit('other', { gtin: otherLens, serial: 'SN7K2' })];
  expect(identify(`01${lens}1729053121SN7K2`, units)).toMatchObject({ reason: null, item: 'SN7K2', exact: true });
});

test.each([
  ['a typed serial', 'sn7k2'],
  ['half a label', ']C11729053121SN7K2'],
  ['a label that lost its separator', `01${lens}1729053121SN7K2240REF215`],
])('%s identifies the unit, but not exactly', (_, code) => {
  expect(identify(code, [unit('SN7K2')])).toMatchObject({ reason: null, item: 'SN7K2', exact: false });
});

test('status does not break a tie', () => {
  const units = [unit('a', { serial: 'S1', status: 'implanted' }), unit('b', { gtin: otherLens, serial: 'S1' })];
  expect(identify('S1', units)).toMatchObject({ reason: 'ambiguous', item: undefined, candidates: ['b', 'a'] });
});

test('a GTIN offers the units on the shelf, even a single one', () => {
  const units = [unit('S1'), unit('S2', { status: 'implanted' })];
  expect(identify(`01${lens}`, units)).toMatchObject({ reason: 'ambiguous', candidates: ['S1'] });
});

test("a serial inside a maker's own code is offered, and inside a broken GS1 code it is not", () => {
  const units = [unit('7001234567')];
  expect(identify('AUR000021570012345670529', units)).toMatchObject({
    reason: 'ambiguous',
    candidates: ['7001234567'],
  });
  expect(identify('0109521234500019217001234567', units)).toMatchObject({ reason: 'unreadable', candidates: [] });
});

test('a lot of cartridges gives a usable one', () => {
  const units = [cartridge('used', { status: 'implanted' }), cartridge('fresh')];
  expect(identify(`01${injector}1729053110FAB1`, units)).toMatchObject({ reason: null, item: 'fresh', exact: true });
});

test('a typed lot offers its cartridges', () => {
  expect(identify('fab1', [cartridge('a'), cartridge('b')])).toMatchObject({ reason: 'ambiguous', candidates: ['a'] });
});

test.each([
  ['expiry', `01${lens}1730053121S1`],
  ['lot', `01${lens}10L9\u001d21S1`],
])('a label whose %s contradicts the record is refused', (_, code) => {
  expect(identify(code, [unit('S1', { lot: 'L1' })])).toMatchObject({ reason: 'label_mismatch', item: 'S1' });
});

test.each([
  ['unknown_product', '010952123450003221S1'],
  ['not_in_stock', `01${lens}21S9`],
  ['not_in_stock', 'SN999'],
  ['unreadable', 'hola mundo'],
])('says %s for %s', (reason, code) => {
  expect(identify(code, [unit('S1')])).toMatchObject({ reason, item: undefined });
});
