const { createRequire } = require('node:module');
const { default: Runtime } = require('jest-runtime');

// Node loads these itself: Jest would have to compile the ES modules in them, or take seconds over their size.
// Not Kysely, pg, zod or bwip-js: what they build or check must have the test's own Object and Array.
const leftToNode = [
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
  'fontkit',
  'pdfkit',
  'pino',
  'playwright-core',
  'saxen',
  'smtp-server',
  'unpdf',
];

let first;

/**
 * Jest loads every module anew for each test file, which costs more than most files' tests do. Here a worker's first
 * runtime stays, and loads each module once. So a module's state lasts from file to file, as it would in Node.
 */
module.exports = class extends Runtime {
  constructor(...settings) {
    const runtime = super(...settings);
    first ??= runtime;
  }

  requireModuleOrMock(from, name) {
    if (leftToNode.some((library) => `${name}/`.startsWith(`${library}/`))) return createRequire(from)(name);
    return super.requireModuleOrMock.call(first, from, name);
  }

  getSourceMaps() {
    return new Map([...super.getSourceMaps.call(first), ...super.getSourceMaps()]);
  }

  teardown() {
    if (this !== first) super.teardown();
  }
};
