import * as z from 'zod';
import { instant, optionalText, pageOf } from '../fields';
import { defineRoutes } from '../route';
import { periodFilter } from './exports';

export const subjectKinds = [
  'client',
  'warehouse',
  'address',
  'app_user',
  'api_token',
  'product',
  'lens_order',
  'shipment',
  'receiving_difference',
  'stock_item',
  'loss',
  'return_request',
  'return_line',
  'invoice',
  'delivery_note',
  'recall',
] as const;
export type SubjectKind = (typeof subjectKinds)[number];

/** Of a write's input and answer, the log keeps only these fields, and so no secret. */
export const loggedFields = [
  'code',
  'name',
  'taxId',
  'sector',
  'timeZone',
  'modules',
  'specialistPhone',
  'specialistEmail',
  'autoRestock',
  'fullName',
  'licenceNo',
  'specialty',
  'role',
  'kind',
  'gtin',
  'model',
  'dioptre',
  'cylinder',
  'preloaded',
  'injectors',
  'line1',
  'postalCode',
  'city',
  'country',
  'isDefault',
  'warehouse',
  'lot',
  'expiry',
  'count',
  'outcome',
  'settlement',
  'status',
  'number',
  'deliveryNotes',
  'created',
  'updated',
  'unchanged',
] as const;
export type LoggedField = (typeof loggedFields)[number];

export const loggedValue = z.union([z.string(), z.number(), z.boolean(), z.array(z.string()), z.null()]);

const change = z.object({
  id: z.string(),
  at: instant,
  by: z.enum(['person', 'token', 'command']),
  actorName: z.string(),
  action: z.string().describe("The write's `operationId`"),
  subjects: z.array(z.object({ kind: z.enum(subjectKinds), id: z.guid(), name: z.string() })),
  details: z.array(
    z.object({
      field: z.enum(loggedFields),
      value: loggedValue,
      before: loggedValue.optional().describe('In an edit, which lists only what changed'),
    }),
  ),
});
export type LoggedChange = z.infer<typeof change>;

export const changeLogRoutes = defineRoutes({
  listChanges: {
    method: 'GET',
    path: '/admin/changes',
    summary: "Who changed what on the supplier's side, newest first",
    access: 'supplier',
    input: periodFilter.safeExtend({
      action: optionalText(60).optional(),
      search: optionalText(100).optional().describe("Part of the author's or a subject's name"),
      after: z
        .string()
        .regex(/^\d{1,18}$/)
        .optional()
        .describe("The previous page's `next`"),
    }),
    output: pageOf(change),
  },
});
