import { prepareRun } from './prepare-run';

export default () => prepareRun('npm run build');
