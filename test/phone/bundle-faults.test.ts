import { bundleFaults } from '../../app/scripts/bundle-faults.mjs';

const react = { path: 'node_modules/react/index.js', code: '' };

test('a bundle may mention in a comment what it may not call', () => {
  const code = '/** No `Intl.PluralRules`. */\n// nor .toSorted(\nnew Intl.DateTimeFormat()';
  expect(bundleFaults([react, { path: 'domain/src/dates.ts', code }])).toEqual([]);
});

test.each([
  ['dev/workbench/tray.ts', '', /does not belong/],
  ['app/src/ui/text.test.tsx', '', /does not belong/],
  ['node_modules/react-native-web/dist/index.js', '', /does not belong/],
  ['app/src/ui/list.tsx', 'items.toSorted()', /Hermes lacks/],
  ['node_modules/plurals/index.js', 'new Intl.PluralRules()', /Hermes lacks/],
  ['app/node_modules/react/index.js', '', /2 copies of React/],
])('a bundle with %s is refused', (path, code, fault) => {
  expect(bundleFaults([react, { path, code }])).toEqual([expect.stringMatching(fault)]);
});
