import { dayIn, instantAt, plusMonths, spellDay, timeIn, weeksOfMonth } from './dates';

test.each([
  ['Europe/Madrid', '2027-01-01', '00:30'],
  ['Atlantic/Canary', '2026-12-31', '23:30'],
  ['Atlantic/Azores', '2026-12-31', '22:30'],
])('New Year comes to %s at its own time', (zone, day, time) => {
  const instant = '2026-12-31T23:30:00.000Z';
  expect([dayIn(instant, zone), timeIn(instant, zone)]).toEqual([day, time]);
  expect(instantAt(day, time, zone).toISOString()).toBe(instant);
});

test('the morning after a clock change uses the new offset', () => {
  expect(instantAt('2027-03-28', '09:00', 'Europe/Madrid').toISOString()).toBe('2027-03-28T07:00:00.000Z');
});

test('a day in the Azores starts right when its midnight is skipped or repeated', () => {
  expect(instantAt('2027-03-28', '00:00', 'Atlantic/Azores').toISOString()).toBe('2027-03-28T01:00:00.000Z');
  expect(instantAt('2027-10-31', '00:00', 'Atlantic/Azores').toISOString()).toBe('2027-10-31T00:00:00.000Z');
});

test('adding months stops at the end of a shorter month', () => {
  expect(plusMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('weeks start on Monday', () => {
  const weeks = weeksOfMonth('2027-01-12');
  expect(weeks[0]).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
  expect(weeks).toHaveLength(5);
});

test('days are spelt in the language of Spain and of Portugal', () => {
  expect(spellDay('2027-01-12', 'es')).toBe('Martes, 12 de enero');
  expect(spellDay('2027-01-12', 'pt')).toBe('Terça-feira, 12 de janeiro');
});
