import { readLabel } from './read-label';
import cases from './read-label.cases.json';

const today = '2027-01-08';

test.each(cases.filter((each) => !each.expect.error))('reads $id', ({ input, expect: fields }) => {
  expect(readLabel(input, today).readings[0]).toEqual({ ...fields, guessed: false });
});

test.each(cases.filter((each) => each.expect.error))('finds no reading in $id', ({ input }) => {
  expect(readLabel(input, today).readings).toEqual([]);
});

test('a string that holds a separator has one reading', () => {
  expect(readLabel('\u001d01095212345000181729053110L21001', today).readings).toHaveLength(1);
});

test('a string without one is also split where separators may have stood', () => {
  const { readings } = readLabel('01095212345000181729053110L230121SN7K2', today);
  expect(readings).toContainEqual({
    gtin: '09521234500018',
    expiry: '2029-05-31',
    lot: 'L2301',
    serial: 'SN7K2',
    guessed: true,
  });
});

test('a two-digit year lies at most 50 years ahead', () => {
  const expiryOf = (year) => readLabel(`010952123450001817${year}0131`, today).readings[0].expiry;
  expect([expiryOf(77), expiryOf(78)]).toEqual(['2077-01-31', '1978-01-31']);
});
