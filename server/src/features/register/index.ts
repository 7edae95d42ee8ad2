import type { Handlers } from '../../http/handler';
import { exportRegister } from './export-register';
import { getImplantRecordPdf } from './get-implant-record-pdf';
import { getRegisterEntry, searchRegister } from './search-register';

export const registerHandlers = {
  searchRegister,
  getRegisterEntry,
  getImplantRecordPdf,
  exportRegisterCsv: (scope, filter) => exportRegister(scope, filter, 'csv'),
  exportRegisterXlsx: (scope, filter) => exportRegister(scope, filter, 'xlsx'),
} satisfies Partial<Handlers>;
