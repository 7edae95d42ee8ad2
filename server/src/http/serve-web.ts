import { join } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const FOR_GOOD = 'public, max-age=31536000, immutable';

/** Serves built single-page programs, each under its prefix. */
export function serveWeb(http: FastifyInstance, directories: Record<string, string>): void {
  for (const [prefix, root] of Object.entries(directories)) {
    // Only these have a hash in their names. A kept page or service worker would hide an upgrade.
    const assets = join(root, 'assets');
    http.register(
      async (site) => {
        await site.register(serveStatic, {
          root,
          wildcard: false,
          preCompressed: true,
          globIgnore: ['**/*.{br,gz}'],
          setHeaders: (reply, path) =>
            void reply.header('Cache-Control', path.startsWith(assets) ? FOR_GOOD : 'no-cache'),
        });
        site.setNotFoundHandler(({ method, url }, reply) => {
          const isPage = ['GET', 'HEAD'].includes(method) && !/^[^?]*\./.test(url);
          return isPage ? reply.sendFile('index.html') : reply.code(404).send();
        });
      },
      { prefix },
    );
  }
}
