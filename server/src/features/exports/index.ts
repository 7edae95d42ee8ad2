import type { Handlers } from '../../http/handler';
import { exportFile } from './export-file';

export const exportHandlers: Pick<Handlers, 'exportCsv' | 'exportXlsx'> = {
  exportCsv: (scope, input) => exportFile(scope, input, 'csv'),
  exportXlsx: (scope, input) => exportFile(scope, input, 'xlsx'),
};
