import { linksFollowedOnce } from '../../app/src/adapters/phone/links';

function launch(initialUrl) {
  let onUrl;
  const linking = { getInitialURL: async () => initialUrl, addEventListener: (_, listener) => (onUrl = listener) };
  return { links: linksFollowedOnce(linking, 'https://lio.example'), tap: (url) => onUrl({ url }) };
}

test('the link that launched the app is not followed again for the next client', async () => {
  const { links } = launch('iol://surgeries/1');

  expect(await links.getInitialURL()).toBe('iol://surgeries/1');
  expect(await links.getInitialURL()).toBeNull();
});

test('a link is followed at once when signed in, and waits when signed out', async () => {
  const { links, tap } = launch(null);
  const follow = jest.fn();
  const signOut = links.subscribe(follow);
  tap('iol://surgeries/1');
  signOut();
  tap('iol://surgeries/2');

  expect(follow.mock.calls).toEqual([['iol://surgeries/1']]);
  expect(await links.getInitialURL()).toBe('iol://surgeries/2');
});
