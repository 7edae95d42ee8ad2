import { findings, permissions } from '@iol/domain';
import * as z from 'zod';
import { idOf, nothing, ofClient, optionalText, text } from '../fields';
import { defineRefusals, defineRoutes } from '../route';

const MAX_COMMENT_LENGTH = 500;
export const MAX_STOCK_LINES = 5000;

export const unitQty = z.object({
  stockItemId: idOf('stock_item'),
  qty: z.int().min(1).max(5000).default(1).describe('For a unit with no serial: how many of its lot and warehouse'),
});
export type UnitQty = z.output<typeof unitQty>;

const lines = z.array(unitQty).min(1).max(MAX_STOCK_LINES);
const unitCount = z.object({ count: z.int() });

const repWarehouse = z.object({ id: z.guid(), name: z.string(), ...ofClient });
export type RepWarehouse = z.infer<typeof repWarehouse>;

const visit = z.object({
  clientId: z.guid(),
  recalled: z.int(),
  expired: z.int(),
  expiring: z.int(),
  short: z.int().describe('Units under the targets that no order or shipment covers'),
  daysSinceCount: z.int().nullable().describe('Null when no count has been closed'),
});
export type Visit = z.infer<typeof visit>;

export const repStockRoutes = defineRoutes({
  listVisits: {
    method: 'GET',
    path: '/rep-stock/visits',
    summary: 'The clients whose stock the caller keeps as their rep, the one most in need of a visit first',
    access: 'user',
    input: nothing,
    output: z.object({ items: z.array(visit) }),
  },
  adjustStock: {
    method: 'POST',
    path: '/rep-stock/adjustments',
    summary: 'Record units as found, missing or damaged: all of them or none',
    access: permissions.repStock,
    input: z.object({ lines, finding: z.enum(findings), comment: text(MAX_COMMENT_LENGTH) }),
    output: unitCount,
  },
  listRepWarehouses: {
    method: 'GET',
    path: '/rep-stock/warehouses',
    summary: 'The warehouses that the caller may transfer to',
    access: permissions.repStock,
    input: nothing,
    output: z.object({ items: z.array(repWarehouse) }),
  },
  transferStock: {
    method: 'POST',
    path: '/rep-stock/transfers',
    summary: 'Move units to a warehouse of this client or of another assigned one: all of them or none',
    access: permissions.repStock,
    input: z.object({
      lines,
      toWarehouseId: idOf('warehouse'),
      comment: optionalText(MAX_COMMENT_LENGTH).default('').describe('Only the sending client sees it'),
    }),
    output: unitCount,
  },
});

export const repStockRefusals = defineRefusals({
  not_adjustable: {
    status: 409,
    es: 'El estado actual de la unidad no admite este ajuste',
    pt: 'O estado atual da unidade não permite este acerto',
  },
  too_few_in_warehouse: {
    status: 409,
    es: 'No hay tantas unidades en ese almacén',
    pt: 'Não há tantas unidades nesse armazém',
  },
  transfer_same_warehouse: {
    status: 409,
    es: 'La unidad ya está en ese almacén',
    pt: 'A unidade já está nesse armazém',
  },
  transfer_reserved: {
    status: 409,
    es: 'Una unidad asignada a una cirugía no se puede traspasar',
    pt: 'Uma unidade atribuída a uma cirurgia não pode ser transferida',
  },
  transfer_not_in_stock: {
    status: 409,
    es: 'Solo se pueden traspasar unidades en stock',
    pt: 'Só é possível transferir unidades em stock',
  },
  transfer_recalled: {
    status: 409,
    es: 'Una unidad retirada del mercado no se puede traspasar a otro centro',
    pt: 'Uma unidade em recolha não pode ser transferida para outra instituição',
  },
  transfer_expired: {
    status: 409,
    es: 'Una unidad caducada no se puede traspasar a otro centro',
    pt: 'Uma unidade fora de validade não pode ser transferida para outra instituição',
  },
});
