import { lossKinds, lossSettlements, lossStatuses } from '@iol/domain';
import * as z from 'zod';
import { acrossClients, idOf, instant, nothing, ofClient, pageOf } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { deviceShape } from '../shapes';
import { clientUnitShape } from './stock';

export const MAX_LOSSES_AT_ONCE = 200;

const loss = deviceShape.extend({
  ...ofClient,
  id: z.guid(),
  stockItemId: z.guid(),
  kind: z.enum(lossKinds),
  inTransit: z.boolean().describe('It was lost or damaged before it reached the client, so it cannot be billed'),
  at: instant,
  actorName: z.string(),
  note: z.string().nullable(),
  status: z.enum(lossStatuses),
  closedAt: instant.nullable(),
  closedByName: z.string().nullable(),
  deliveryNoteNumber: z.string().nullable().describe('The note is void once the loss is recovered'),
  invoiceNumber: z.string().nullable().describe('The live invoice of that note'),
  invoiceToCredit: z.string().nullable().describe('An invoice that still bills the unit on a void note'),
});
export type Loss = z.infer<typeof loss>;

export const lossRoutes = defineRoutes({
  listLosses: {
    method: 'GET',
    path: '/admin/losses',
    summary: 'Each time that a unit went missing, was damaged or was wasted, the latest first',
    access: 'supplier',
    input: acrossClients.extend({ status: z.enum(lossStatuses).default('waiting') }),
    output: pageOf(loss),
  },
  countLossesToSettle: {
    method: 'GET',
    path: '/admin/losses/summary',
    summary: 'How many losses wait to be billed or written off',
    access: 'supplier',
    input: nothing,
    output: z.object({ waiting: z.int() }),
  },
  settleLosses: {
    method: 'POST',
    path: '/admin/losses/settle',
    summary: 'Bill losses, with a delivery note for each, or write them off: all of them or none',
    access: 'supplier',
    input: z.object({
      lossIds: z.array(idOf('loss')).min(1).max(MAX_LOSSES_AT_ONCE),
      settlement: z.enum(lossSettlements),
    }),
    output: z.object({ deliveryNoteIds: z.array(z.guid()) }),
  },
  listUnitsToCollect: {
    method: 'GET',
    path: '/admin/collections',
    summary: 'The damaged, wasted and explanted units that clients still hold, the latest first',
    access: 'supplier',
    input: acrossClients,
    output: pageOf(clientUnitShape),
  },
  collectUnits: {
    method: 'POST',
    path: '/admin/collections',
    summary: 'Take such units back, never to be shipped again: all of them or none',
    access: 'supplier',
    input: z.object({ stockItemIds: z.array(idOf('stock_item')).min(1).max(MAX_LOSSES_AT_ONCE) }),
    output: nothing,
  },
});

export const lossRefusals = defineRefusals({
  loss_closed: {
    status: 409,
    es: 'Alguna de estas pérdidas ya está resuelta, o su unidad ha aparecido',
    pt: 'Alguma destas perdas já está resolvida, ou a unidade apareceu',
  },
  unit_on_live_note: {
    status: 409,
    es: 'Alguna de estas unidades ya figura en un albarán de consumo vigente',
    pt: 'Alguma destas unidades já consta de um registo de consumo em vigor',
  },
  lost_in_transit: {
    status: 409,
    es: 'Lo perdido o dañado en el transporte no se factura al cliente. Dé de baja esas unidades.',
    pt: 'O que se perdeu ou danificou no transporte não é faturado ao cliente. Abata essas unidades.',
  },
  not_collectable: {
    status: 409,
    es: 'Solo se recogen unidades dañadas, abiertas y no implantadas, o explantadas',
    pt: 'Só se levantam unidades danificadas, abertas e não implantadas, ou explantadas',
  },
});
