import '@mantine/core/styles.css';
import '@mantine/dates/styles.css';
import '../ui/base.css';
import { browserMonitor, createHttpBackend, routes } from '@iol/contract';
import { createRoot } from 'react-dom/client';
import { BackOffice } from '../shell/back-office';

const backend = createHttpBackend({ routes, serverUrl: location.origin, cookie: 'backoffice' });
const monitor = browserMonitor(window, backend, () => import('@bugsnag/browser'));

const root = createRoot(document.getElementById('root') as HTMLElement);
root.render(<BackOffice backend={backend} monitor={monitor} />);
