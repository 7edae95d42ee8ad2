import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves built single-page programs, each under its prefix. */
export function serveWeb(http: FastifyInstance, directories: Record<string, string>): void {
  for (const [prefix, root] of Object.entries(directories)) {
    http.register(
      async (site) => {
        await site.register(serveStatic, { root, wildcard: false });
        site.setNotFoundHandler((request, reply) => {
          const isPage = request.method === 'GET' && !/\.\w+(\?|$)|\/\./.test(request.url);
          return isPage ? reply.sendFile('index.html') : reply.code(404).send();
        });
      },
      { prefix },
    );
  }
}
