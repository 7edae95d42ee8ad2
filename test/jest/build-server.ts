import { prepareRun } from './prepare-run';

export default () => prepareRun('npx vite build server');
