import { byNeedOfVisit } from './visits';

const client = (reasons) => ({ recalled: 0, expired: 0, expiring: 0, short: 0, daysSinceCount: 0, ...reasons });

test('a recall comes first, and a long-forgotten client before one with a single lens expiring', () => {
  const ranked = [
    client({ recalled: 1 }),
    client({ expired: 30 }),
    client({ daysSinceCount: null }),
    client({ short: 30 }),
    client({ daysSinceCount: 140 }),
    client({ expiring: 1 }),
    client({}),
  ];
  expect(ranked.toReversed().sort(byNeedOfVisit)).toEqual(ranked);
});
