import { permissions, planRoles } from '@iol/domain';
import * as z from 'zod';
import { created, idOf } from '../fields';
import { defineRefusals, defineRoutes } from '../route';

export const planRoleField = z
  .enum(planRoles)
  .optional()
  .describe('Needed once the surgery has a primary lens: `primary` replaces it, `backup` adds to it');

export const planRoutes = defineRoutes({
  takeFromShelf: {
    method: 'POST',
    path: '/surgeries/:surgeryId/reservations',
    summary: 'Plan a lens and reserve the unit with the earliest expiry that is valid on the day',
    access: permissions.theatre,
    input: z.object({ surgeryId: idOf('surgery'), productId: idOf('lens_product'), planRole: planRoleField }),
    output: created,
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
  not_a_lens: { status: 422, es: 'Elija una lente', pt: 'Escolha uma lente' },
});
