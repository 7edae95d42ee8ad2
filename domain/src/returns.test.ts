import { returnStatusOf, suggestReturnReason } from './returns';

test.each([
  [['accepted', 'pending'], 'pending'],
  [['accepted', 'accepted'], 'accepted'],
  [['accepted', 'rejected'], 'partly_accepted'],
  [['accepted', 'withdrawn'], 'partly_accepted'],
  [['rejected', 'withdrawn'], 'rejected'],
  [['withdrawn'], 'withdrawn'],
])('a return whose lines are %j is %s', (outcomes, status) => {
  expect(returnStatusOf(outcomes.map((outcome) => ({ outcome })))).toBe(status);
});

test('"expired" is suggested from the day after the expiry date', () => {
  expect(suggestReturnReason({ expiry: '2030-05-31' }, '2030-05-31')).toBeUndefined();
  expect(suggestReturnReason({ expiry: '2030-05-31' }, '2030-06-01')).toBe('expired');
});
