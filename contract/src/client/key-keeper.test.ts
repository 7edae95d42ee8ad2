import { ApiError } from './api-error';
import { createKeyKeeper } from './key-keeper';

/** The key that each try carries. A try is its input, and the code it fails with, if any. */
async function keysOf(method, ...tries) {
  const keys = [];
  let made = 0;
  const withKey = createKeyKeeper(() => `k${++made}`, { method });
  for (const [lens, code] of tries) {
    const outcome = withKey({ lens }, async (key) => {
      keys.push(key);
      if (code) throw new ApiError({ code });
    });
    expect(await outcome.catch((error) => error.code)).toBe(code);
  }
  return keys;
}

test.each(['offline', 'timeout', 'unavailable', 'internal_error'])(
  'after "%s" the key is kept until there is an answer',
  async (code) => {
    expect(await keysOf('POST', ['A', code], ['A', code], ['A'], ['A'])).toEqual(['k1', 'k1', 'k1', 'k2']);
  },
);

test('after a refusal the same input is a new decision', async () => {
  expect(await keysOf('POST', ['A', 'no_access'], ['A'])).toEqual(['k1', 'k2']);
});

test('another input gets its own key, and the unanswered one keeps its', async () => {
  expect(await keysOf('POST', ['A', 'timeout'], ['B'], ['A'])).toEqual(['k1', 'k2', 'k1']);
});

test('a value that is set again after another one is a new decision', async () => {
  expect(await keysOf('PUT', ['A', 'timeout'], ['B'], ['A'])).toEqual(['k1', 'k2', 'k3']);
});
