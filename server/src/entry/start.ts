import { fileURLToPath } from 'node:url';
import { migrate } from '../db/migrate';
import { serveWeb } from '../http/serve-web';
import { readSettings } from '../settings';
import { createServer } from './create-server';
import { realPorts } from './real-ports';
import { runProgram, stopOnSignal } from './run-program';

// This runs from server/dist.
const inProject = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

await runProgram(async () => {
  const settings = readSettings(process.env);
  await migrate(settings.DATABASE_URL, inProject('server/migrations'));

  const { http } = createServer(realPorts(settings), settings);
  serveWeb(http, { '/': inProject('app/dist/web'), '/admin': inProject('backoffice/dist') });
  stopOnSignal(() => http.close());
  await http.listen({ host: settings.HOST, port: settings.PORT });
});
