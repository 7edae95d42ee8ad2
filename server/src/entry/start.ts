import { access, constants, mkdir } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { serveWeb } from '../http/serve-web';
import { SetupError } from '../settings';
import { createServer } from './create-server';
import { inProject, openInstallation } from './installation';
import { realPorts } from './real-ports';
import { runProgram, stopOnSignal } from './run-program';

const GRACE_MS = 20_000;

const blame = (fault: string) => (error: Error) => {
  throw new SetupError(`${fault}: ${error.message}`);
};

/** Lets the requests under way finish, but waits for no connection that is only kept open. */
function stop(http: FastifyInstance): Promise<void> {
  setInterval(() => http.server.closeIdleConnections(), 100);
  setTimeout(() => http.server.closeAllConnections(), GRACE_MS);
  return http.close();
}

await runProgram(async () => {
  const settings = await openInstallation();
  await mkdir(settings.FILES_DIR, { recursive: true, mode: 0o700 })
    .then(() => access(settings.FILES_DIR, constants.W_OK))
    .catch(blame('Cannot write to FILES_DIR'));

  const { http } = createServer(realPorts(settings), settings);
  serveWeb(http, { '/': inProject('app/dist/web'), '/admin': inProject('backoffice/dist') });
  stopOnSignal(() => stop(http));
  await http.ready();
  await http.listen({ host: settings.HOST, port: settings.PORT }).catch(blame('Cannot listen at HOST and PORT'));
});
