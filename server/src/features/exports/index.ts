import type { Handlers } from '../../http/handler';
import { exportFile } from './export-file';
import { exportInventory } from './export-inventory';

export const exportHandlers: Pick<Handlers, 'exportCsv' | 'exportXlsx' | 'exportInventory'> = {
  exportInventory,
  exportCsv: (scope, input) => exportFile(scope, input, 'csv'),
  exportXlsx: (scope, input) => exportFile(scope, input, 'xlsx'),
};
