import { findFailedCheck } from './report';

const product = { id: 'lens', kind: 'lens', model: 'Aura', dioptre: '21.00', cylinder: null, injectorIds: ['fits'] };
const scanned = (fields) => ({
  reason: null,
  exact: true,
  item: { serial: 'S1', status: 'in_stock', expiry: '2030-01-01', heldFor: null, product, ...fields },
});
const injector = (id, fields) => scanned({ product: { id, kind: 'injector' }, ...fields });
const otherPower = scanned({ product: { ...product, dioptre: '22.00' } });
const surgery = { id: 'this', status: 'scheduled', planConfirmed: true, plan: [{ role: 'primary', product }] };
const old = { expiry: '2020-01-01' };

test.each([
  ['nothing when all passes', {}, null],
  [
    'the lens when both have expired',
    { lens: scanned(old), injector: injector('fits', old) },
    { reason: 'expired', about: 'lens', overridden: [] },
  ],
  [
    'the injector when only it has',
    { injector: injector('fits', old) },
    { reason: 'expired', about: 'injector', overridden: [] },
  ],
  [
    'a lens that differs from the plan',
    { lens: otherPower },
    { reason: 'lens_differs', about: 'lens', overridden: [] },
  ],
  [
    'the injector once the lens was overridden',
    { lens: otherPower, injector: injector('other'), overrides: ['lens_differs'] },
    { reason: 'injector_incompatible', about: 'injector', overridden: ['lens_differs'] },
  ],
])('a report blames %s', (_, changes, failed) => {
  const implant = { lens: scanned(), injector: injector('fits'), overrides: [], ...changes };
  expect(findFailedCheck(implant, { today: '2027-01-01', surgery })).toEqual(failed);
});
