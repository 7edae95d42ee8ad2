import { createRoot } from 'react-dom/client';
import { Workbench } from '../workbench/workbench';

createRoot(document.getElementById('root') as HTMLElement).render(<Workbench />);
