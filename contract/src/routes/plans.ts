import { permissions, planRoles } from '@iol/domain';
import * as z from 'zod';
import { created, idOf, nothing } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { surgeryAsRead, surgeryFields } from './surgeries';

export const lensChoice = z.object({
  surgeryId: idOf('surgery'),
  productId: idOf('lens_product'),
  planRole: z
    .enum(planRoles)
    .optional()
    .describe('Needed once the surgery has a primary lens: `primary` replaces it, `backup` adds to it'),
  planLineId: idOf('plan_line').optional().describe('Supplies this planned lens, and adds none to the plan'),
  seen: surgeryFields
    .pick({ patientRef: true, eye: true })
    .extend({ primaryProductId: idOf('lens_product').optional() })
    .optional()
    .describe('The surgery as the user saw it. If it now differs, the answer is `surgery_changed`.'),
});
export type LensChoice = z.infer<typeof lensChoice>;

const plannedLens = surgeryAsRead.extend({ planLineId: idOf('plan_line') });

export const planRoutes = defineRoutes({
  takeFromShelf: {
    method: 'POST',
    path: '/surgeries/:surgeryId/reservations',
    summary: 'Plan a lens and reserve the unit with the earliest expiry that is valid on the day',
    access: permissions.theatre,
    input: lensChoice,
    output: created,
  },
  removeFromPlan: {
    method: 'POST',
    path: '/surgeries/:id/plan/:planLineId/remove',
    summary: 'Take a lens out of the plan, release its unit and cancel its unshipped order',
    access: permissions.theatre,
    input: plannedLens,
    output: nothing,
  },
  makePrimary: {
    method: 'POST',
    path: '/surgeries/:id/plan/:planLineId/primary',
    summary: 'Make a back-up the primary lens; the old primary becomes a back-up',
    access: permissions.theatre,
    input: plannedLens,
    output: nothing,
  },
  confirmPlan: {
    method: 'POST',
    path: '/surgeries/:id/plan/confirm',
    summary: 'Confirm the plan again after the eye or the patient changed',
    access: permissions.theatre,
    input: surgeryAsRead,
    output: nothing,
  },
});

export const planRefusals = defineRefusals({
  plan_role_required: {
    status: 409,
    es: 'La cirugía ya tiene lente. Indique si la sustituye o si es de reserva.',
    pt: 'A cirurgia já tem lente. Indique se a substitui ou se é de reserva.',
  },
  none_on_shelf: {
    status: 409,
    es: 'No queda ninguna unidad válida para ese día',
    pt: 'Não resta nenhuma unidade válida para esse dia',
  },
  already_supplied: {
    status: 409,
    es: 'Esta lente ya tiene una unidad asignada o un pedido en curso',
    pt: 'Esta lente já tem uma unidade atribuída ou uma encomenda em curso',
  },
  not_a_lens: { status: 422, es: 'Elija una lente', pt: 'Escolha uma lente' },
});
