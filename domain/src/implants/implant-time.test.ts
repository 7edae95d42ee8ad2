import { timeOfImplant } from './implant-time';

const at = (dayAndTime) => `2027-03-${dayAndTime}:00.000Z`;

test.each([
  ['during a surgery confirmed days later', at('08T09:20'), at('08T09:00'), at('08T09:20')],
  ['of a surgery brought forward in the list', at('10T08:00'), at('10T13:00'), at('10T08:00')],
  ['made the afternoon before', at('09T16:00'), at('10T09:00'), at('10T09:00')],
  ['on a clock that was reset', '2001-01-01T00:05:00Z', at('10T13:00'), at('10T12:00')],
  ['on a clock that runs ahead', at('11T09:00'), at('10T09:00'), at('10T12:00')],
])('the time of a scan %s', (_, scannedAt, startsAt, expected) => {
  expect(timeOfImplant({ scannedAt, startsAt, now: at('10T12:00') })).toBe(expected);
});
