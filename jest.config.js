import nativePreset from '@react-native/jest-preset';

// These are ES modules or call `import()`, so Jest cannot load them untransformed.
const esmOnly = ['@fastify/cookie', '@fastify/static', 'content-disposition', 'cookie', 'saxen'];
const underPdfkit = '@noble/\\w+|fontkit|brotli|dfa|linebreak|unicode-(properties|trie)';

const inNode = {
  transform: { '\\.(ts|js|mjs)$': ['@swc/jest', { jsc: { target: 'es2022', parser: { syntax: 'typescript' } } }] },
  transformIgnorePatterns: [`node_modules/(?!(${esmOnly.join('|')}|${underPdfkit})/)`],
};

export default {
  testTimeout: 60_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { ...inNode, displayName: 'rules', roots: ['domain', 'contract'] },
    { ...inNode, displayName: 'phone', roots: ['test/phone'] },
    {
      ...inNode,
      displayName: 'server',
      roots: ['server', 'test/guarantees'],
      globalSetup: './test/support/create-template.ts',
      globalTeardown: './test/support/drop-template.ts',
    },
    {
      ...inNode,
      displayName: 'browser',
      roots: ['test/acceptance'],
      globalSetup: './test/support/build-product.ts',
      globalTeardown: './test/support/drop-template.ts',
      setupFilesAfterEnv: ['./test/support/page-matchers.ts'],
    },
    {
      ...nativePreset,
      displayName: 'app',
      roots: ['app/src'],
      transform: {
        '^.+\\.(js|mjs|ts|tsx)$': ['babel-jest', { configFile: './app/babel.config.js' }],
        ...nativePreset.transform,
      },
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|standard-navigation|react-redux|@reduxjs|immer|uuid|lucide|react-error-boundary))',
      ],
    },
  ],
};
