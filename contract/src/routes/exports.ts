import { exportKinds } from '@iol/domain';
import * as z from 'zod';
import { saying } from '../field-errors';
import { day, idOf, text } from '../fields';
import { defineRoutes } from '../route';

export const spreadsheetTypes = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
export type SpreadsheetFormat = keyof typeof spreadsheetTypes;

const reversed = {
  es: 'La fecha final no puede ser anterior a la inicial',
  pt: 'A data final não pode ser anterior à inicial',
};

export const periodShape = z
  .object({
    from: day.optional().describe("The first day, in the supplier's time zone, or for a member in the client's"),
    to: day.optional().describe('The last day, included'),
  })
  .refine(({ from, to }) => !from || !to || from <= to, saying(reversed, 'to'));
export type Period = z.infer<typeof periodShape>;

export const periodFilter = periodShape.safeExtend({ clientId: idOf('client').optional() });
export type PeriodFilter = z.infer<typeof periodFilter>;

const anExport = {
  method: 'GET',
  access: 'supplier',
  longRead: true,
  input: periodFilter.safeExtend({
    kind: z.enum(exportKinds),
    client: text(40).optional().describe("A client's code, in place of `clientId`"),
  }),
} as const;

export const exportRoutes = defineRoutes({
  exportCsv: {
    ...anExport,
    path: '/admin/exports/:kind.csv',
    summary: 'Export for a program: fixed headings and codes, ISO dates, UTF-8',
    output: { mediaType: spreadsheetTypes.csv },
  },
  exportXlsx: {
    ...anExport,
    path: '/admin/exports/:kind.xlsx',
    summary: "Export for Excel, in the caller's language",
    output: { mediaType: spreadsheetTypes.xlsx },
  },
});
