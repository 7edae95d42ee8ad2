import { countRecalled, needsBanner, recallStages, splitCodes } from './recalls';
import { unitStatuses } from './stock/unit';

test.each(unitStatuses)('a unit that is %s is accounted for exactly once', (status) => {
  expect(recallStages.filter((stage) => countRecalled({ [status]: 1 }, stage) === 1)).toHaveLength(1);
});

test('codes are pasted as a column, a row or a list', () => {
  expect(splitCodes(' A1\r\nB-2\tC/3; D 4,A1\n\n')).toEqual(['A1', 'B-2', 'C/3', 'D 4']);
  expect(splitCodes(' \n')).toEqual([]);
});

test.each([
  [{ implanted: 1 }, '2030-01-31', true],
  [{ implanted: 1, pending_return: 1 }, '2030-02-01', false],
  [{ reserved: 1 }, '2031-01-01', true],
  [{ in_transit: 1 }, '2031-01-01', true],
])('the banner of a recall of 1 January 2030 with %j, on %s: %s', (tally, today, shows) => {
  expect(needsBanner({ tally, changedAt: '2030-01-01T10:00:00.000Z' }, today)).toBe(shows);
});
