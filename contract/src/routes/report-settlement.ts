import { reportStatuses } from '@iol/domain';
import * as z from 'zod';
import { acrossClients, idOf, instant, nothing, ofClient, pageOf } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { implantedDevices, reportSummaryShape } from './reports';

const reportedImplant = z.object({
  ...ofClient,
  ...implantedDevices,
  id: z.guid(),
  report: reportSummaryShape,
  implantedAt: instant,
  scannedByName: z.string(),
  isVoid: z.boolean(),
  settledAt: instant.nullable(),
  settledByName: z.string().nullable(),
  deliveryNoteNumber: z.string().nullable(),
});
export type ReportedImplant = z.infer<typeof reportedImplant>;

export const reportSettlementRoutes = defineRoutes({
  listReports: {
    method: 'GET',
    path: '/admin/reports',
    summary: 'Implants that clinics reported after a failed check, the latest first',
    access: 'supplier',
    input: acrossClients.extend({ status: z.enum(reportStatuses).default('waiting') }),
    output: pageOf(reportedImplant),
  },
  countReportsToSettle: {
    method: 'GET',
    path: '/admin/reports/summary',
    summary: 'How many reported implants wait to be settled',
    access: 'supplier',
    input: nothing,
    output: z.object({ waiting: z.int() }),
  },
  settleReport: {
    method: 'POST',
    path: '/admin/reports/:id/settle',
    summary: 'Settle a reported implant, with or without a delivery note',
    access: 'supplier',
    input: z.object({
      id: idOf('implant'),
      withNote: z.boolean(),
      lensItemId: idOf('stock_item').nullish().describe("The unit, when the clinic's scan identified none"),
      injectorItemId: idOf('stock_item').nullish(),
    }),
    output: z.object({ clientId: z.guid(), deliveryNoteId: z.guid().nullable() }),
  },
});

export const reportSettlementRefusals = defineRefusals({
  report_closed: {
    status: 409,
    es: 'Esta notificación ya está resuelta, o el centro la ha anulado',
    pt: 'Esta comunicação já está resolvida, ou a instituição anulou-a',
  },
  report_needs_unit: {
    status: 409,
    es: 'Para emitir el albarán, indique qué lente se implantó',
    pt: 'Para emitir o registo de consumo, indique que lente foi implantada',
  },
  report_unit_differs: {
    status: 409,
    es: 'Esa unidad no es la que leyó el centro',
    pt: 'Essa unidade não é a que a instituição leu',
  },
  report_unit_taken: {
    status: 409,
    es: 'Esa unidad ya consta como implantada, o está en otro cliente y no está libre',
    pt: 'Essa unidade já consta como implantada, ou está noutro cliente e não está livre',
  },
});
