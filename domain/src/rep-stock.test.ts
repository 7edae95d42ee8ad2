import { checkTransfer, possibleFindings } from './rep-stock';

test.each([
  ['reserved', ['missing', 'damaged']],
  ['missing', ['found']],
  ['pending_return', []],
  ['implanted', []],
])('a unit that is %s can be adjusted to %j', (status, findings) => {
  expect(possibleFindings({ status })).toEqual(findings);
});

test.each([
  [{}, null, null],
  [{ recalled: true }, null, 'transfer_recalled'],
  [{ expiry: '2026-12-31' }, null, 'transfer_expired'],
  [{ status: 'reserved' }, 'transfer_reserved', 'transfer_reserved'],
  [{ status: 'damaged' }, 'transfer_not_in_stock', 'transfer_not_in_stock'],
])('moving a unit with %j gives %s within a client and %s to another', (fields, within, across) => {
  const today = '2027-01-01';
  const unit = { status: 'in_stock', expiry: today, recalled: false, ...fields };
  expect([false, true].map((toOtherClient) => checkTransfer(unit, { toOtherClient, today }))).toEqual([within, across]);
});
