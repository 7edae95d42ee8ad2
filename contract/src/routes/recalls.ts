import { toGtin14, unitStatuses } from '@iol/domain';
import * as z from 'zod';
import { saying } from '../field-errors';
import {
  acrossClients,
  after,
  created,
  day,
  idOf,
  instant,
  nothing,
  ofClient,
  optionalText,
  pageOf,
  text,
} from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { deviceShape, opticsShape } from '../shapes';

const MAX_CODES = 50_000;
const maxBodyBytes = 8 * 1024 * 1024;

const gtin = text(40).overwrite((typed) => toGtin14(typed) ?? typed);
const codes = z.array(text(60)).max(MAX_CODES).nullish().describe('In any case. An empty list means any');

export const recallInput = z
  .object({
    reference: text(100).describe('Unique, in any case. Opening the same recall again answers with its id'),
    instruction: optionalText(2000).nullish().describe('What clinics should do. It goes in their mail'),
    gtins: z.array(gtin).max(MAX_CODES).describe('Empty means the whole catalogue, and needs lots or serials'),
    lots: codes,
    serials: codes,
    expiryFrom: day.nullish(),
    expiryTo: day.nullish(),
  })
  .refine(
    ({ gtins, lots, serials }) => [gtins, lots, serials].some((list) => list?.length),
    saying(
      { es: 'Indique productos, lotes o números de serie', pt: 'Indique produtos, lotes ou números de série' },
      'gtins',
    ),
  )
  .refine(
    ({ expiryFrom, expiryTo }) => !expiryFrom || !expiryTo || expiryFrom <= expiryTo,
    saying({ es: 'No puede ser anterior a la fecha inicial', pt: 'Não pode ser anterior à data inicial' }, 'expiryTo'),
  );
export type RecallInput = z.infer<typeof recallInput>;

export const oneRecall = z.object({ id: idOf('recall') });

export const recallTally = z.partialRecord(z.enum(unitStatuses), z.int());

export const recallShape = z.object({
  id: z.guid(),
  reference: z.string(),
  instruction: z.string().nullable(),
  products: z.array(opticsShape).describe('A whole model comes once, with no power'),
  lots: z.array(z.string()),
  serialCount: z.int(),
  expiryFrom: day.nullable(),
  expiryTo: day.nullable(),
  openedAt: instant,
  changedAt: instant.describe('When it was last amended, or else opened'),
  liftedAt: instant.nullable(),
});
export type Recall = z.infer<typeof recallShape>;

const reachedClient = z.object({ id: z.guid(), name: z.string(), tally: recallTally, lotUnknown: z.int() });
export type ReachedClient = z.infer<typeof reachedClient>;
const reach = { clients: z.array(reachedClient) };

export const recalledDeviceShape = deviceShape.extend({
  expiry: day.nullable(),
  status: z.enum(unitStatuses),
  lotUnknown: z.boolean().describe('The recall is by lot, and covers it until its lot is filled in'),
  reported: z.boolean().describe('A box of a reported implant, known by its label alone'),
});
export type RecalledDevice = z.infer<typeof recalledDeviceShape>;

export const recalledUnitShape = recalledDeviceShape.extend({
  ...ofClient,
  id: z.guid().describe("The unit's, unless `reported`"),
  warehouseName: z.string().nullable(),
  qty: z.int().describe('Units with no serial that are alike are counted together'),
});
export type RecalledUnit = z.infer<typeof recalledUnitShape>;

const afterUnit = z.templateLiteral([z.enum(unitStatuses), '.', z.guid()]) as z.ZodType<string, string>;
export const pageOfRecalledUnits = oneRecall.extend({
  after: afterUnit.optional().describe("The previous page's `next`"),
});

export const recallRoutes = defineRoutes({
  openRecall: {
    method: 'POST',
    path: '/admin/recalls',
    summary: 'Recall the units that meet every criterion, and mail the clients that have or used one',
    access: 'supplier',
    maxBodyBytes,
    input: recallInput,
    output: created,
  },
  previewRecall: {
    method: 'POST',
    path: '/admin/recalls/preview',
    summary: 'How many units a recall would reach, by client and status',
    access: 'supplier',
    readOnly: true,
    maxBodyBytes,
    input: recallInput,
    output: z.object(reach),
  },
  amendRecall: {
    method: 'PUT',
    path: '/admin/recalls/:id',
    summary: "Replace an open recall's criteria and instruction, and mail the clients for whom something changes",
    access: 'supplier',
    maxBodyBytes,
    input: recallInput.safeExtend(oneRecall.shape),
    output: nothing,
  },
  liftRecall: {
    method: 'POST',
    path: '/admin/recalls/:id/lift',
    summary: 'End a recall, so that its units can be used again',
    access: 'supplier',
    input: oneRecall,
    output: nothing,
  },
  listRecalls: {
    method: 'GET',
    path: '/admin/recalls',
    summary: 'Recalls, the open ones first and then the newest',
    access: 'supplier',
    input: z.object({ after }),
    output: pageOf(recallShape),
  },
  countRecalledStock: {
    method: 'GET',
    path: '/admin/recalls/summary',
    summary: "How many recalled units are still on clients' shelves or on their way there",
    access: 'supplier',
    input: nothing,
    output: z.object({ count: z.int() }),
  },
  listRecallableProducts: {
    method: 'GET',
    path: '/admin/recalls/products',
    summary: 'Every product, retired ones too, by model and power',
    access: 'supplier',
    input: nothing,
    output: z.object({ items: z.array(opticsShape.extend({ gtin: z.string() })) }),
  },
  getRecall: {
    method: 'GET',
    path: '/admin/recalls/:id',
    summary: 'A recall, with its units counted by client and status',
    access: 'supplier',
    input: oneRecall,
    output: recallShape.extend({ ...reach, gtins: z.array(z.string()), serials: z.array(z.string()) }),
  },
  listRecallUnits: {
    method: 'GET',
    path: '/admin/recalls/:id/units',
    summary: 'Every unit that a recall covers, wherever it is now',
    access: 'supplier',
    input: acrossClients.extend({
      ...pageOfRecalledUnits.shape,
      only: z.enum([...unitStatuses, 'lot_unknown']).optional(),
    }),
    output: pageOf(recalledUnitShape),
  },
});

export const recallRefusals = defineRefusals({
  recall_gtin_unknown: {
    status: 422,
    es: 'Hay GTIN que no están en el catálogo',
    pt: 'Há GTIN que não estão no catálogo',
  },
  recall_reference_taken: {
    status: 409,
    es: 'Ya hay una retirada con esta referencia y otros datos. Modifíquela, o use otra referencia.',
    pt: 'Já há uma recolha com esta referência e outros dados. Altere-a, ou use outra referência.',
  },
  recall_reference_lifted: {
    status: 409,
    es: 'La retirada con esta referencia ya se ha levantado. Para abrirla de nuevo, use otra referencia.',
    pt: 'A recolha com esta referência já foi levantada. Para a abrir de novo, use outra referência.',
  },
  recall_lifted: { status: 409, es: 'Esta retirada ya se ha levantado', pt: 'Esta recolha já foi levantada' },
});
