import { markOf } from './inventory';

test.each([
  ['in_stock', '2026-12-31', false, 'expired'],
  ['in_stock', '2027-01-01', false, 'expiring'],
  ['reserved', '2027-04-01', false, 'expiring'],
  ['in_stock', '2027-04-02', false, null],
  ['reserved', '2026-12-31', true, 'recalled'],
  ['pending_return', '2026-12-31', true, 'pendingReturn'],
  ['implanted', '2026-12-31', false, null],
])('a unit %s that expires on %s (recalled: %s) is marked %s', (status, expiry, recalled, mark) => {
  expect(markOf({ status, expiry, recalled }, '2027-01-01')).toBe(mark);
});
