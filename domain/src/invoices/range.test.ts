import { checkInvoiceRange, invoiceRangesOn } from './range';

test.each([
  ['2025-03-10', '2025-03-10', null],
  ['2025-03-10', '2027-03-10', null],
  ['2025-03-10', '2027-03-11', 'too_long'],
  ['2024-02-29', '2026-03-01', 'too_long'],
  ['2025-03-11', '2025-03-10', 'reversed'],
  ['2025-03-11', undefined, 'half_given'],
])('from %s to %s: %s', (from, to, problem) => {
  expect(checkInvoiceRange({ from, to })).toBe(problem);
});

test.each(['2027-01-01', '2028-02-29', '2030-02-28'])('every period offered on %s is a valid range', (today) => {
  expect(Object.values(invoiceRangesOn(today)).filter(checkInvoiceRange)).toEqual([]);
});
