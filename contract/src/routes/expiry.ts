import { expiryWindows, permissions } from '@iol/domain';
import * as z from 'zod';
import { after, created, nothing, pageOf } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { stockEntry } from './inventory';

const window = z.enum(expiryWindows);

const expiryCounts = z.record(
  window,
  z.object({ units: z.int(), returnable: z.int().describe('All but those held for a surgery and not yet expired') }),
);
export type ExpiryCounts = z.infer<typeof expiryCounts>;

export const expiryRoutes = defineRoutes({
  countExpiring: {
    method: 'GET',
    path: '/expiry',
    summary: 'How many units on the shelf have expired, or will within 30, 90 and 180 days',
    access: permissions.inventory,
    input: nothing,
    output: expiryCounts,
  },
  listExpiring: {
    method: 'GET',
    path: '/expiry/units',
    summary: "A window's units, the earliest expiry first",
    access: permissions.inventory,
    input: z.object({ window, after }),
    output: pageOf(stockEntry),
  },
  returnExpiring: {
    method: 'POST',
    path: '/expiry/returns',
    summary: "Put all of a window's returnable units in one return",
    access: permissions.returns,
    input: z.object({ window, units: z.int().min(1).describe('How many the user agreed to return') }),
    output: created,
  },
});

export const expiryRefusals = defineRefusals({
  expiry_list_changed: {
    status: 409,
    es: 'La lista ha cambiado. Revísela antes de devolver.',
    pt: 'A lista mudou. Reveja-a antes de devolver.',
  },
});
