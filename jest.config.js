import { availableParallelism } from 'node:os';
import nativePreset from '@react-native/jest-preset';

const inNode = {
  transform: { '\\.(ts|js|mjs)$': ['@swc/jest', { jsc: { target: 'es2022', parser: { syntax: 'typescript' } } }] },
  runtime: './jest.runtime.cjs',
};

export default {
  testTimeout: 240_000,
  // One more than the cores, since tests often wait. Four stay within PostgreSQL's default of 100 connections.
  maxWorkers: Math.min(availableParallelism() + 1, 4),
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
        // Large and free of Flow, so they can skip Babel, which is far slower.
        'node_modules/(@reduxjs|immer|react-redux)/|/Renderer/implementations/': '@swc/jest',
        '^.+\\.(js|mjs|ts|tsx)$': ['babel-jest', { configFile: './app/babel.config.js' }],
        ...nativePreset.transform,
      },
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|standard-navigation|react-redux|@reduxjs|immer|uuid|lucide|react-error-boundary))',
      ],
    },
  ],
};
