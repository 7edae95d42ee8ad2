import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A stretch of network on loopback, which a test can cut without touching the service behind it. */
export async function startRelay(target) {
  const sockets = new Set();
  let isCut = false;
  const listener = createServer({ noDelay: true }, (socket) => {
    if (isCut) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => sockets.delete(socket));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return {
    host: `127.0.0.1:${listener.address().port}`,
    nextConnection: () => once(listener, 'connection'),
    cut() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    mend: () => (isCut = false),
    close: () => void listener.close(),
  };
}
