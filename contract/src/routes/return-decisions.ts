import { returnDecisions } from '@iol/domain';
import * as z from 'zod';
import { acrossClients, idOf, nothing, ofClient, optionalText, pageOf } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { MAX_RETURN_LINES, returnLineShape, returnShape } from './returns';

const lineToDecide = returnLineShape.omit({ reasonText: true }).extend({
  id: z.guid(),
  saleable: z.boolean().describe('Whether its units could be shipped again once accepted'),
});
export type LineToDecide = z.infer<typeof lineToDecide>;

const clientReturn = returnShape.extend({ ...ofClient, lines: z.array(lineToDecide) });
export type ClientReturn = z.infer<typeof clientReturn>;

export const returnDecisionRoutes = defineRoutes({
  listClientReturns: {
    method: 'GET',
    path: '/admin/returns',
    summary: "Every client's returns, the newest first, with reason codes and no typed text",
    access: 'supplier',
    input: acrossClients.extend({ state: z.enum(['pending', 'closed']).optional() }),
    output: pageOf(clientReturn),
  },
  countReturnsToDecide: {
    method: 'GET',
    path: '/admin/returns/summary',
    summary: 'How many returns have a line to decide',
    access: 'supplier',
    input: nothing,
    output: z.object({ pending: z.int() }),
  },
  getClientReturn: {
    method: 'GET',
    path: '/admin/returns/:id',
    summary: 'A return of any client',
    access: 'supplier',
    input: z.object({ id: idOf('return') }),
    output: clientReturn,
  },
  decideReturn: {
    method: 'POST',
    path: '/admin/returns/:id/decide',
    summary: "Accept or reject a return, whole or by line, and tell the client's managers",
    access: 'supplier',
    input: z.object({
      id: idOf('return'),
      outcome: z.enum(returnDecisions),
      lineIds: z
        .array(idOf('return_line'))
        .min(1)
        .max(MAX_RETURN_LINES)
        .optional()
        .describe('By default, every line that is still pending'),
      comment: optionalText(500).optional().describe('The client reads it'),
    }),
    output: nothing,
  },
});

export const returnDecisionRefusals = defineRefusals({
  return_line_closed: { status: 409, es: 'Esta línea ya no está pendiente', pt: 'Esta linha já não está pendente' },
});
