import { getImportTemplate } from './get-template';
import { importFile } from './import-file';
import { getImportProgress } from './progress';

export const importHandlers = { importFile, getImportProgress, getImportTemplate };
