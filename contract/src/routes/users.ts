import { roles } from '@iol/domain';
import * as z from 'zod';
import { email, optionalText, text } from '../fields';
import { defineRefusals, defineRoutes } from '../route';

export const membershipRow = z.object({
  email,
  fullName: text(120),
  client: text(40).describe("The client's code"),
  role: z.enum(roles),
  licenceNo: optionalText(40).optional(),
  specialty: optionalText(80).optional(),
});
export type MembershipRow = z.infer<typeof membershipRow>;

export const userRoutes = defineRoutes({});

export const userRefusals = defineRefusals({
  administrator_and_staff: {
    status: 409,
    es: 'Un administrador no ve datos de pacientes, así que no puede ser a la vez personal de un centro',
    pt: 'Um administrador não vê dados de doentes, pelo que não pode ser também pessoal de uma instituição',
  },
  administrator_account: {
    status: 403,
    es: 'Una clave de API no puede modificar la cuenta de un administrador',
    pt: 'Uma chave de API não pode alterar a conta de um administrador',
  },
});
