import { checkImplant, checkLens } from './check-implant';
import { colourOf } from './verdict';

const today = '2027-01-08';
const toric = {
  id: 'toric',
  kind: 'lens',
  model: 'Aura',
  dioptre: '2.00',
  cylinder: '1.50',
  preloaded: false,
  injectorIds: ['c1'],
};
const backup = { ...toric, id: 'backup', dioptre: '2.50' };

const scanned = (fields = {}, exact = true) => ({
  reason: null,
  exact,
  item: { serial: 'S1', status: 'in_stock', expiry: today, recalled: false, heldFor: null, product: toric, ...fields },
});
const cartridge = (id, fields = {}) => scanned({ product: { id, kind: 'injector' }, ...fields });
const plan = [
  { role: 'primary', product: toric },
  { role: 'backup', product: backup },
];
const theatre = (fields = {}) => ({
  today,
  surgery: { id: 'this', status: 'scheduled', plan, planConfirmed: true, ...fields },
});

test('the primary lens, read whole, is green up to its expiry date', () => {
  expect(colourOf(checkLens(scanned(), theatre()))).toBe('green');
});

test.each([
  ['no_plan', scanned(), theatre({ plan: [] })],
  ['no_plan', scanned(), { today, surgery: null }],
  ['plan_unconfirmed', scanned(), theatre({ planConfirmed: false })],
  ['backup', scanned({ product: backup }), theatre()],
  ['compare_with_box', scanned({}, false), theatre()],
  ['compare_with_box', scanned({ serial: null }), theatre()],
])('%s is amber', (warning, lens, where) => {
  expect(checkLens(lens, where)).toMatchObject({ ok: true, warnings: [warning] });
});

test.each([{ model: 'Nova' }, { dioptre: '-2.00' }, { cylinder: '2.25' }, { cylinder: '-1.50' }, { cylinder: null }])(
  'a lens that differs only in %j is red',
  (difference) => {
    const verdict = checkLens(scanned({ product: { ...toric, ...difference } }), theatre());
    expect(verdict).toMatchObject({ ok: false, reason: 'lens_differs', overridable: ['lens_differs'] });
  },
);

test('final refusals come in order, before the plan, and allow no override', () => {
  const wrong = { product: { ...toric, model: 'Nova' } };
  const verdicts = [
    { status: 'in_transit', expiry: '2027-01-07', recalled: true },
    { status: 'implanted', expiry: '2027-01-07', recalled: true },
    { expiry: '2027-01-07', recalled: true },
    { recalled: true },
    {},
  ].map((fields) => checkLens(scanned({ ...wrong, ...fields }), theatre({ status: 'done' })));
  expect(verdicts.map(({ reason }) => reason)).toEqual([
    'not_received',
    'already_used',
    'expired',
    'recalled',
    'surgery_closed',
  ]);
  expect(verdicts.flatMap(({ overridable }) => overridable)).toEqual([]);
});

test("a lens held for another surgery passes only as this one's primary", () => {
  expect(checkLens(scanned({ heldFor: 'other' }), theatre()).ok).toBe(true);
  expect(checkLens(scanned({ heldFor: 'other', product: backup }), theatre()).reason).toBe('reserved_elsewhere');
});

test('an override covers only the refusals that the user saw', () => {
  const implant = {
    lens: scanned({ heldFor: 'other', product: { ...toric, model: 'Nova' } }),
    injector: cartridge('c1'),
  };
  expect(checkImplant({ ...implant, overrides: ['lens_differs'] }, theatre()).reason).toBe('reserved_elsewhere');
  expect(checkImplant({ ...implant, overrides: ['lens_differs', 'reserved_elsewhere'] }, theatre()).ok).toBe(true);
});

test.each([
  ['injector_required', null],
  ['injector_incompatible', cartridge('c2')],
  ['expired', cartridge('c1', { expiry: '2027-01-07' })],
  ['wrong_kind', scanned()],
])('an implant is refused with %s for its injector', (reason, injector) => {
  expect(checkImplant({ lens: scanned(), injector, overrides: [] }, theatre())).toMatchObject({ ok: false, reason });
});

test('a preloaded lens needs no injector', () => {
  const lens = scanned({ product: { ...toric, preloaded: true } });
  expect(checkImplant({ lens, injector: null, overrides: [] }, theatre()).ok).toBe(true);
});
