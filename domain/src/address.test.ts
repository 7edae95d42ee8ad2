import { hasValidPostalCode, isLastBillingAddress, tidyPostalCode } from './address';

test.each([
  ['ES', '01001', true],
  ['ES', '52006', true],
  ['ES', '00100', false],
  ['ES', '53001', false],
  ['ES', '8001', false],
  ['ES', '1990-096', false],
  ['PT', '1990-096', true],
  ['PT', '9500-150', true],
  ['PT', '0990-096', false],
  ['PT', '1990', false],
  ['PT', '28001', false],
])('in %s, the postcode %s is valid: %s', (country, postalCode, isValid) => {
  expect(hasValidPostalCode({ country, postalCode })).toBe(isValid);
});

test.each([
  ['1990096', '1990-096'],
  ['1990 096', '1990-096'],
  ['1990 - 096', '1990-096'],
  ['28001', '28001'],
])('%s is written %s', (typed, tidy) => {
  expect(tidyPostalCode(typed)).toBe(tidy);
});

test('a billing address is the last one only when there is no other', () => {
  const addresses = [
    { id: 'door', kind: 'shipping' },
    { id: 'office', kind: 'billing' },
  ];

  expect(isLastBillingAddress('office', addresses)).toBe(true);
  expect(isLastBillingAddress('door', addresses)).toBe(false);
  expect(isLastBillingAddress('office', [...addresses, { id: 'agency', kind: 'billing' }])).toBe(false);
});
