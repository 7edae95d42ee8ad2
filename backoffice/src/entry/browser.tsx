import '@mantine/core/styles.css';
import '@mantine/dates/styles.css';
import '../ui/base.css';
import { createHttpBackend, routes } from '@iol/contract';
import { createRoot } from 'react-dom/client';
import { BackOffice } from '../shell/back-office';

const backend = createHttpBackend({ routes, serverUrl: location.origin, cookie: 'backoffice' });

createRoot(document.getElementById('root') as HTMLElement).render(<BackOffice backend={backend} />);
