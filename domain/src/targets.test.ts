import { holesOf, missingOf } from './targets';

const level = (available, coming, target) => ({ available, coming, target });

test('what is missing allows for what is coming, and is never negative', () => {
  expect([level(1, 0, 4), level(1, 2, 4), level(1, 5, 4), level(6, 0, 4)].map(missingOf)).toEqual([3, 1, 0, 0]);
});

test('an empty power is a worse hole than a wide gap', () => {
  const [narrow, wide, empty, full] = [level(3, 0, 4), level(1, 0, 9), level(0, 0, 1), level(2, 0, 2)];
  expect(holesOf([narrow, wide, empty, full])).toEqual([empty, wide, narrow]);
});
