import { differs, injector, lens, now, surgery, verdict, weakerLens } from '../../../../test/stand-ins/answers';
import { confirmationOf, keptOf, stepOf } from './read-flow';
import { advance } from './scan-flow';

const failure = { code: 'offline' };
const scanOf = (unit) => ({ id: unit.serial, at: now, surgery, input: { code: unit.code } });
const checked = (type, unit, fields) => ({ type, checked: { scan: scanOf(unit), check: verdict(unit, fields) } });
const queued = (place, unit) => ({ type: 'queued', place, scan: scanOf(unit), failure });
const after = (...events) => events.reduce(advance, {});

const rightLens = checked('lensChecked', lens);
const wrongLens = checked('lensChecked', weakerLens, differs);
const rightInjector = checked('injectorChecked', injector);
const override = { type: 'overridden', reason: 'Nueva biometría' };
const sent = { type: 'sent', confirmation: { input: {}, idempotencyKey: 'key' } };

test.each([
  ['nothing', [], 'lens', false],
  ['a right lens', [rightLens], 'injector', true],
  ['a preloaded lens', [checked('lensChecked', { ...lens, product: { preloaded: true } })], 'confirm', true],
  ['both right', [rightLens, rightInjector], 'confirm', true],
  ['a refused injector', [rightLens, checked('injectorChecked', injector, { reason: 'expired' })], 'injector', true],
  ['a wrong lens', [wrongLens], 'refused', false],
  ['a wrong lens after both right', [rightLens, rightInjector, wrongLens], 'refused', false],
  ['an override', [wrongLens, override], 'injector', true],
  [
    'an override of a final refusal',
    [checked('lensChecked', lens, { reason: 'recalled' }), override],
    'refused',
    false,
  ],
  ['a code of several boxes', [checked('lensChecked', lens, { item: null, reason: 'ambiguous' })], 'lens', false],
  ['a scan with no verdict', [queued('lens', lens)], 'queued', true],
  ['a lost connection', [rightLens, rightInjector, { type: 'failed', failure }], 'queued', true],
  [
    'a refusal of a lens that waited',
    [queued('lens', weakerLens), checked('rechecked', weakerLens, differs)],
    'refused',
    true,
  ],
  ['a lost answer', [rightLens, rightInjector, sent, { type: 'unanswered' }], 'inDoubt', true],
])('after %s', (_, events, step, isKept) => {
  const flow = after(...events);

  expect(stepOf(flow)).toBe(step);
  expect(confirmationOf(flow) !== null).toBe(step === 'confirm');
  expect(keptOf(flow) !== null).toBe(isKept);
});

test('nothing can be confirmed while a scan awaits its verdict, or after a refused confirmation', () => {
  expect(confirmationOf(after(rightLens, rightInjector, { type: 'checking' }))).toBeNull();
  expect(confirmationOf(after(rightLens, rightInjector, sent, { type: 'notConfirmed', why: {} }))).toBeNull();
});

test.each([
  ['the same refusals', differs, 'injector'],
  ['a new refusal', { ...differs, overridable: ['lens_differs', 'reserved_elsewhere'] }, 'refused'],
  ['a changed surgery', { ...differs, surgery: { ...surgery, version: 2 } }, 'refused'],
])('an override, on checking again with %s', (_, fields, step) => {
  expect(stepOf(after(wrongLens, override, checked('rechecked', weakerLens, fields)))).toBe(step);
});

test('another lens inherits neither the injector nor the place where the first is kept', () => {
  expect(keptOf(after(rightLens, rightInjector, queued('lens', weakerLens)))).toEqual({
    id: weakerLens.serial,
    lens: scanOf(weakerLens),
  });
});

test('a kept flow comes back with its scans and its request, and without its verdicts', () => {
  const kept = keptOf(after(rightLens, rightInjector, sent));
  const flow = after({ type: 'resumed', kept });

  expect(stepOf(flow)).toBe('inDoubt');
  expect(keptOf(flow)).toEqual(kept);
  expect([flow.lens.check, flow.injector.check]).toEqual([undefined, undefined]);
});
