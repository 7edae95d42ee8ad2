import { needsReasonText, permissions, returnOutcomes, returnReasons, returnStatuses } from '@iol/domain';
import * as z from 'zod';
import { saying } from '../field-errors';
import { after, created, idOf, instant, nothing, optionalText, pageOf } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { deviceShape, unitShape } from '../shapes';
import { MAX_TYPED_REASON_LENGTH } from './implants';

export const MAX_RETURN_LINES = 200;
export const MAX_RETURN_QTY = 500;

export const returnLineInput = z
  .object({
    stockItemId: idOf('unit'),
    reason: z.enum(returnReasons),
    reasonText: optionalText(MAX_TYPED_REASON_LENGTH).nullish().describe('Required with the reason `other`'),
    qty: z.int().min(1).max(MAX_RETURN_QTY).default(1).describe('For a unit with no serial, how many of its lot'),
  })
  .refine(
    (line) => !needsReasonText(line.reason) || line.reasonText,
    saying({ es: 'Explique el motivo', pt: 'Explique o motivo' }, 'reasonText'),
  );

export const returnLineShape = deviceShape.extend({
  qty: z.int().describe('Units of one lot with the same reason and outcome are counted together'),
  reason: z.enum(returnReasons),
  reasonText: z.string().nullable().describe('Always null for a rep'),
  outcome: z.enum(returnOutcomes),
  supplierComment: z.string().nullable(),
});
export type ReturnLine = z.infer<typeof returnLineShape>;

export const returnShape = z.object({
  id: z.guid(),
  number: z.int(),
  createdAt: instant,
  requestedByName: z.string(),
  status: z.enum(returnStatuses),
  lines: z.array(returnLineShape),
});
export type ReturnRequest = z.infer<typeof returnShape>;

export const returnRoutes = defineRoutes({
  requestReturn: {
    method: 'POST',
    path: '/returns',
    summary: 'Ask the supplier to take back units that are in stock or reserved',
    access: permissions.returns,
    maxBodyBytes: 512 * 1024,
    input: z.object({
      lines: z
        .array(returnLineInput)
        .min(1)
        .max(MAX_RETURN_LINES)
        .describe('Of a repeated unit, the first line counts'),
    }),
    output: created,
  },
  listReturns: {
    method: 'GET',
    path: '/returns',
    summary: "Returns with each line's outcome, the newest first",
    access: permissions.returns,
    input: z.object({ after }),
    output: pageOf(returnShape),
  },
  countPendingReturns: {
    method: 'GET',
    path: '/returns/summary',
    summary: 'How many returns wait for the supplier',
    access: permissions.returns,
    input: nothing,
    output: z.object({ pending: z.int() }),
  },
  getUnitToReturn: {
    method: 'GET',
    path: '/returns/units/:id',
    summary: 'A unit, and the largest `qty` that a return of it could ask for',
    access: permissions.returns,
    input: z.object({ id: idOf('unit') }),
    output: z.object({ unit: unitShape, returnable: z.int() }),
  },
  getReturn: {
    method: 'GET',
    path: '/returns/:id',
    summary: "A return with each line's outcome",
    access: permissions.returns,
    input: z.object({ id: idOf('return') }),
    output: returnShape,
  },
  withdrawReturn: {
    method: 'POST',
    path: '/returns/:id/withdraw',
    summary: 'Take back the lines that the supplier has not yet decided',
    access: permissions.returns,
    input: z.object({ id: idOf('return') }),
    output: nothing,
  },
});

export const returnRefusals = defineRefusals({
  not_returnable: {
    status: 409,
    es: 'Solo se pueden devolver unidades en stock o asignadas',
    pt: 'Só é possível devolver unidades em stock ou atribuídas',
  },
  return_closed: { status: 409, es: 'Esta devolución ya no está pendiente', pt: 'Esta devolução já não está pendente' },
});
