const tests = '\\.test\\.tsx?$';
const programs = '(server|app|backoffice)';
const nativeLibraries =
  'node_modules/(react-native-(vision-camera|nitro|localize|blob-util|haptic|passkey|keychain|mmkv|get-random)|@react-native-(documents|community)|@bugsnag/react-native)';

const forbid = (name, from, to) => ({ name, severity: 'error', from: { pathNot: tests, ...from }, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('domain-is-pure', { path: '^domain/' }, { pathNot: '^(domain/|node_modules/(big\\.js|date-fns)/)' }),
    forbid('contract-knows-no-program', { path: '^contract/' }, { path: `^${programs}/` }),
    forbid('programs-stay-apart', { path: `^${programs}/` }, { path: `^${programs}/`, pathNot: '^$1/' }),
    forbid(
      'nothing-shipped-imports-tooling',
      { path: `^(domain|contract|${programs})/` },
      { path: '^(dev|test|bench)/' },
    ),
    forbid(
      'features-meet-through-their-index',
      { path: '^(\\w+/src/features/[^/]+)/' },
      { path: '^\\w+/src/features/', pathNot: ['^$1/', '/features/[^/]+/index\\.ts$'] },
    ),
    forbid(
      'shared-parts-import-no-feature',
      { path: `^${programs}/src/(?!features|entry|shell)` },
      { path: '^\\w+/src/features/' },
    ),
    forbid(
      'native-libraries-stay-in-phone-adapters',
      { path: '^app/src/(?!adapters/phone)' },
      { path: nativeLibraries },
    ),
    forbid(
      'only-entry-points-choose-adapters',
      { path: `^${programs}/src/(?!adapters|entry)` },
      { path: '^\\w+/src/adapters/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(\\.cache|\\w+/(dist|\\.cache)|app/(android|ios))/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
