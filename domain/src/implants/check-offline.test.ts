import { glimpse, placeOffline, refuseInjectorOffline, refuseLensOffline } from './check-offline';

const today = '2027-03-10';
const lens = {
  id: 'l',
  gtin: '00380655093252',
  kind: 'lens',
  model: 'A',
  dioptre: '21.00',
  cylinder: null,
  injectorIds: ['i'],
};
const weaker = { ...lens, id: 'w', dioptre: '12.00' };
const injector = { id: 'i', kind: 'injector' };
const surgery = { id: 's', status: 'scheduled', plan: [{ role: 'primary', product: lens }], planConfirmed: true };
const box = (product, text = product.id) => ({ text, product });

test('a label gives its product, serial and expiry, and a typed serial only its text', () => {
  const product = { ...lens, gtin: '09506000134352' };
  expect(glimpse('01095060001343521729053121SN1', [product], today)).toMatchObject({
    product,
    serial: 'SN1',
    expiry: '2029-05-31',
  });
  expect(glimpse('SN1', [product], today)).toEqual({ text: 'SN1', isUnreadable: false });
});

test.each([
  ['another power', box(weaker), 'lens_differs'],
  ['an expired box of an unknown product', { text: 'x', expiry: '2027-03-09' }, 'expired'],
  ['a code that is no label', glimpse('hola mundo', [], today), 'unreadable'],
  ['an injector', box(injector), 'wrong_kind'],
  ['the planned lens on its last day', { ...box(lens), expiry: today }, null],
  ['a typed serial', { text: 'SN1' }, null],
])('offline, as the lens: %s', (_, seen, reason) => {
  expect(refuseLensOffline(seen, surgery, today)).toBe(reason);
});

test('an injector is incompatible only when both products are known', () => {
  const other = box({ ...injector, id: 'other' });
  expect(refuseInjectorOffline(other, box(lens), today)).toBe('injector_incompatible');
  expect(refuseInjectorOffline(other, { text: 'SN1' }, today)).toBeNull();
  expect(refuseInjectorOffline(box(injector), box(lens), today)).toBeNull();
});

test.each([
  ['the first scan', [box(lens)], 'lens'],
  ['an injector after its lens', [box(injector), box(lens)], 'injector'],
  ['a second lens', [box(weaker), box(lens)], 'lens'],
  ['a second typed serial', [{ text: 'SN12' }, { text: 'SN1' }], 'injector'],
  ['a third typed serial', [{ text: 'SN3' }, { text: 'SN1' }, { text: 'SN2' }], 'lens'],
  ['anything after a preloaded lens', [{ text: 'SN2' }, box({ ...lens, preloaded: true })], 'lens'],
  [
    'another box of an unknown product',
    [
      { text: 'b', gtin: '1', serial: 'B' },
      { text: 'a', gtin: '1' },
    ],
    'lens',
  ],
  ['the same label', [box(lens), box(lens)], 'repeat'],
  [
    'the bare GTIN of the same box',
    [
      { text: '1', gtin: '1' },
      { text: 'a', gtin: '1' },
    ],
    'repeat',
  ],
])('the place of %s', (_, scans, place) => {
  expect(placeOffline(...scans)).toBe(place);
});
