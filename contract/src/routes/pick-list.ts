import { permissions } from '@iol/domain';
import * as z from 'zod';
import { day, idOf, pdfFile } from '../fields';
import { defineRoutes } from '../route';

export const pickListRoutes = defineRoutes({
  getPickListPdf: {
    method: 'GET',
    path: '/pick-lists/:day/pdf',
    summary: "The lenses and injectors to fetch for a day's open surgeries",
    access: permissions.surgeries,
    input: z.object({ day, surgeonId: idOf('surgeon').optional() }),
    output: pdfFile,
  },
});
