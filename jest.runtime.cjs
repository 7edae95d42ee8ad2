const { createRequire } = require('node:module');
const { default: Runtime } = require('jest-runtime');

// Not Kysely, pg, zod or bwip-js: what they build or check must have the test's own Object and Array.
const sharedLibraries = [
  'axe-core',
  '@bugsnag/node',
  '@fastify',
  '@simplewebauthn/server',
  'fast-jwt',
  'fastify',
  'graphile-worker',
  'iconv-lite',
  'jschardet',
  'nodemailer',
  'pdfkit',
  'pino',
  'playwright-core',
  'saxen',
  'smtp-server',
];

const isShared = (name) => sharedLibraries.some((library) => `${name}/`.startsWith(`${library}/`));

/** Jest loads every module anew for each test file, at seconds a file. Here Node loads the large ones, once a worker. */
module.exports = class extends Runtime {
  constructor(config, environment, ...rest) {
    // The passkey library recognises only Node's own Map.
    environment.global.Map = Map;
    super(config, environment, ...rest);
  }

  requireModuleOrMock(from, name) {
    return isShared(name) ? createRequire(from)(name) : super.requireModuleOrMock(from, name);
  }
};
