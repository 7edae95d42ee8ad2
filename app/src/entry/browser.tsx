import { appRoutes, browserMonitor, createHttpBackend, systemRoutes } from '@iol/contract';
import { createRoot } from 'react-dom/client';
import { browserHaptics, browserLocale, browserNetwork } from '../adapters/browser/device';
import { downloadedDocuments } from '../adapters/browser/documents';
import { indexedCache } from '../adapters/browser/indexed-cache';
import { onKeyboardScan } from '../adapters/browser/keyboard-scanner';
import { pageStack } from '../adapters/browser/page-stack';
import { browserPasskeys } from '../adapters/browser/passkeys';
import { createCamera, openWebcam, type OpenStream } from '../adapters/browser/webcam';
import type { Ports } from '../ports';
import { createApp } from '../shell/create-app';

export function browserPorts(openStream: OpenStream = openWebcam): Ports {
  const system = createHttpBackend({ routes: systemRoutes, serverUrl: location.origin });
  return {
    backend: createHttpBackend({ routes: appRoutes, serverUrl: location.origin, cookie: 'app' }),
    scanner: { Camera: createCamera(openStream), onKeyboardScan },
    cache: indexedCache(),
    documents: downloadedDocuments,
    passkeys: browserPasskeys,
    haptics: browserHaptics,
    locale: browserLocale,
    network: browserNetwork,
    monitor: browserMonitor(window, system, () => import('@bugsnag/browser')),
    links: { prefixes: [location.origin] },
    Stack: pageStack,
  };
}

export function mountApp(ports: Ports): void {
  const App = createApp(ports);
  createRoot(document.getElementById('root') as HTMLElement).render(<App />);
}
