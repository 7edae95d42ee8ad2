import { ordersThatFollow } from './orders';

const march = (day) => `2030-03-${day}`;

test.each([
  ['due on the day follows a postponement', 'submitted', 20, 25, 25],
  ['asked for early stays early', 'confirmed', 15, 25, undefined],
  ['that would come late is brought forward', 'confirmed', 18, 14, 14],
  ['is never due in the past', 'submitted', 20, 10, 12],
  ['that has shipped stays', 'shipped', 20, 14, undefined],
  ['stays when the day does not change', 'submitted', 22, 20, undefined],
])('an order %s', (_, status, due, to, expected) => {
  const move = { from: march(20), to: march(to), today: march(12) };
  const { orders, deliveryDate } = ordersThatFollow([{ status, deliveryDate: march(due) }], move);
  expect(orders.length ? deliveryDate : undefined).toBe(expected && march(expected));
});
