import { ApiError } from '@iol/contract';
import { keyKeeperOf } from './write-keys';

beforeEach(async () => {
  jest.useFakeTimers();
  await succeed();
});

const succeed = () => keyKeeperOf({ owner: 'ana', name: 'cancelOrder', place: 'order' })({}, async () => ({}));

async function keyOfLostTry(place) {
  let sent;
  const lose = (key) => ((sent = key), Promise.reject(new ApiError({ code: 'offline' })));
  await keyKeeperOf({ owner: 'ana', name: 'takeFromShelf', place })({ productId: 'B' }, lose).catch(() => undefined);
  return sent;
}

test('a sheet that is opened again at once sends the same key, and keeps it through a long outage', async () => {
  const key = await keyOfLostTry('sheet');

  expect(await keyOfLostTry('reopened')).toBe(key);
  jest.advanceTimersByTime(3_600_000);
  expect(await keyOfLostTry('reopened')).toBe(key);
});

test('the same input is a new decision on a later visit', async () => {
  const key = await keyOfLostTry('sheet');

  jest.advanceTimersByTime(180_000);

  expect(await keyOfLostTry('reopened')).not.toBe(key);
});

test('and after another write has succeeded', async () => {
  const key = await keyOfLostTry('sheet');

  await succeed();

  expect(await keyOfLostTry('sheet')).not.toBe(key);
});
