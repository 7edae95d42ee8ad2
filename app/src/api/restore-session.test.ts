import { restoreSession } from './session-actions';
import { createStore } from './store';

test('the app opens at sign-in when its cache cannot be read', async () => {
  const read = jest.fn().mockRejectedValueOnce(new Error('The keychain is locked')).mockResolvedValue({});
  const store = createStore({ backend: {}, cache: { read }, locale: { deviceLanguageTag: () => 'pt-PT' } });
  await store.dispatch(restoreSession());

  expect(store.getState().session).toMatchObject({ isRestored: true, me: null, language: 'pt' });
});
