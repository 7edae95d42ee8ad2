const { TestEnvironment } = require('jest-environment-node');

let first;

/** One sandbox for all of a worker's test files, since the modules that runtime.cjs keeps live in it. */
module.exports = class extends TestEnvironment {
  constructor(...settings) {
    if (first) return first;
    first = super(...settings);
    // The passkey library recognises only Node's own Map.
    this.global.Map = Map;
  }

  async teardown() {}
};
