import { parseArgs } from 'node:util';
import { runProgram, stopOnSignal } from '../server/src/entry/run-program';
import { demoStore } from './demo/store';
import { serveDemo } from './serve-demo';

await runProgram(async () => {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const store = demoStore('dev');
  // npm keeps the flag for itself when it comes without `--` before it.
  if (values.reset || process.env.npm_config_reset) await store.erase();

  const { url, stop } = await serveDemo(store);
  stopOnSignal(stop);
  console.log(`\nOpen ${url}\n`);
});
