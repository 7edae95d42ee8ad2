import { parseArgs } from 'node:util';
import { runProgram, stopOnSignal } from '../server/src/entry/run-program';
import { eraseDemo, serveDemo } from './serve-demo';

await runProgram(async () => {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  // npm keeps the flag for itself when it comes without `--` before it.
  if (values.reset || process.env.npm_config_reset) await eraseDemo('dev');

  const { url, stop } = await serveDemo('dev');
  stopOnSignal(stop);
  console.log(`\nOpen ${url}\n`);
});
