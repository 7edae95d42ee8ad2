import { availableParallelism } from 'node:os';
import nativePreset from '@react-native/jest-preset';

const swc = (parser, transform) => ['@swc/jest', { jsc: { target: 'es2022', parser, transform } }];

const inNode = {
  transform: { '\\.(ts|js|mjs)$': swc({ syntax: 'typescript' }) },
  testEnvironment: './test/jest/environment.cjs',
  runtime: './test/jest/runtime.cjs',
};

// React Native's Babel preset would take most of a minute over the same files.
const asReactNative = (parser) => swc(parser, { react: { runtime: 'automatic' }, useDefineForClassFields: false });

export default {
  testTimeout: 240_000,
  // One more than the cores, since tests often wait. Four stay within PostgreSQL's default of 100 connections.
  maxWorkers: Math.min(availableParallelism() + 1, 4),
  projects: [
    { ...inNode, displayName: 'rules', roots: ['domain', 'contract'] },
    { ...inNode, displayName: 'phone', roots: ['test/phone'] },
    {
      ...inNode,
      displayName: 'server',
      roots: ['server', 'test/guarantees'],
      globalSetup: './test/jest/build-server.ts',
      globalTeardown: './test/jest/clear-up.ts',
    },
    {
      ...inNode,
      displayName: 'browser',
      roots: ['test/acceptance'],
      globalSetup: './test/jest/build-product.ts',
      globalTeardown: './test/jest/clear-up.ts',
      setupFilesAfterEnv: ['./test/jest/page-matchers.ts'],
    },
    {
      ...nativePreset,
      displayName: 'app',
      roots: ['app/src'],
      transform: {
        '\\.tsx?$': asReactNative({ syntax: 'typescript', tsx: true }),
        '\\.m?js$': asReactNative({ syntax: 'flow', all: true, jsx: true, components: true, enums: true }),
        ...nativePreset.transform,
      },
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|standard-navigation|react-redux|@reduxjs|immer|uuid|lucide|react-error-boundary))',
      ],
    },
  ],
};
