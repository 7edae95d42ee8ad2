import type { RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createServer, mergeConfig, type InlineConfig, type Plugin } from 'vite';
import { reactNativeWeb } from '../app/web/react-native-web.mts';

interface Pages {
  url: string;
  passApiTo(listener: RequestListener): void;
  close(): Promise<void>;
}

/** Vite serves the pages from source, and hands the API's requests on, so that all is at one address. */
export async function servePages(host: string, port: number): Promise<Pages> {
  let api: RequestListener = (_request, response) => response.writeHead(503).end();

  const routing: Plugin = {
    name: 'routing',
    configureServer: ({ middlewares }) =>
      void middlewares.use((request, response, next) => {
        if (/^\/(api|\.well-known)\//.test(request.url ?? '')) return api(request, response);
        request.url = request.url?.replace(/^\/(app|admin)(\/[^.?]*)?(\?.*)?$/, '/$1/index.html');
        next();
      }),
  };

  const config: InlineConfig = {
    configFile: false,
    root: 'dev/pages',
    cacheDir: '../../.cache/vite',
    logLevel: 'warn',
    plugins: [routing],
    // The scan for imports does not look inside workers.
    optimizeDeps: { include: ['zxing-wasm/reader'] },
    server: { host, port },
  };
  const vite = await (await createServer(mergeConfig(reactNativeWeb('development'), config))).listen();
  return {
    url: `http://localhost:${(vite.httpServer?.address() as AddressInfo).port}`,
    passApiTo: (listener) => void (api = listener),
    close: () => vite.close(),
  };
}
