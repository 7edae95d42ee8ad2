import { roles } from '@iol/domain';
import * as z from 'zod';
import { created, email, idOf, nothing, optionalText, pageOf, text } from '../fields';
import { defineRefusals, defineRoutes } from '../route';

const profile = z.object({
  fullName: text(120),
  licenceNo: optionalText(40).optional(),
  specialty: optionalText(80).optional(),
});

export const membershipRow = profile.extend({
  email,
  client: text(40).describe("The client's code"),
  role: z.enum(roles),
});
export type MembershipRow = z.infer<typeof membershipRow>;

const userAccount = z.object({
  id: z.guid(),
  email: z.string(),
  fullName: z.string(),
  licenceNo: z.string(),
  specialty: z.string(),
  isAdministrator: z.boolean(),
  status: z.enum(['invited', 'active', 'disabled']),
  clients: z.array(z.object({ id: z.guid(), code: z.string(), name: z.string(), role: z.enum(roles) })),
});
export type UserAccount = z.infer<typeof userAccount>;

const oneUser = z.object({ id: idOf('app_user') });

export const userRoutes = defineRoutes({
  listUsers: {
    method: 'GET',
    path: '/admin/users',
    summary: 'People by name, with their role at each client. An API token is shown no administrator',
    access: 'supplier',
    input: z.object({
      search: optionalText(100).optional().describe('Words of the name or the e-mail address'),
      clientId: idOf('client').optional(),
      role: z.enum(roles).optional(),
      after: idOf('app_user').optional(),
    }),
    output: pageOf(userAccount),
  },
  getUser: {
    method: 'GET',
    path: '/admin/users/:id',
    summary: 'A person, with their role at each client',
    access: 'supplier',
    input: oneUser,
    output: userAccount,
  },
  editUser: {
    method: 'PUT',
    path: '/admin/users/:id',
    summary: "Correct a person's name, licence number or specialty",
    access: 'supplier',
    input: oneUser.extend(profile.shape),
    output: nothing,
  },
  saveMembership: {
    method: 'POST',
    path: '/admin/memberships',
    summary: 'Give a person a role at a client, or change it. A new person is invited by mail',
    access: 'supplier',
    input: membershipRow,
    output: created.describe('The person'),
  },
  removeMembership: {
    method: 'DELETE',
    path: '/admin/users/:id/clients/:clientId',
    summary: "End a person's access to a client, at once",
    access: 'supplier',
    input: oneUser.extend({ clientId: idOf('client') }),
    output: nothing,
  },
  resendInvitation: {
    method: 'POST',
    path: '/admin/users/:id/invitation',
    summary: "Mail a person's invitation again",
    access: 'supplier',
    input: oneUser,
    output: nothing,
  },
  disableUser: {
    method: 'POST',
    path: '/admin/users/:id/disable',
    summary: "End a person's sessions at once, and refuse new ones",
    access: 'supplier',
    input: oneUser,
    output: nothing,
  },
  enableUser: {
    method: 'POST',
    path: '/admin/users/:id/enable',
    summary: 'Let a disabled person sign in again',
    access: 'supplier',
    input: oneUser,
    output: nothing,
  },
  listAdministrators: {
    method: 'GET',
    path: '/admin/administrators',
    summary: "The supplier's administrators",
    access: 'administrator',
    input: nothing,
    output: z.object({ items: z.array(userAccount) }),
  },
  inviteAdministrator: {
    method: 'POST',
    path: '/admin/administrators',
    summary: "Make an administrator of someone who is on no clinic's staff",
    access: 'administrator',
    input: membershipRow.pick({ email: true, fullName: true }).partial({ fullName: true }),
    output: created,
  },
  removeAdministrator: {
    method: 'DELETE',
    path: '/admin/administrators/:id',
    summary: "End an administrator's rights, unless no other would be left",
    access: 'administrator',
    input: oneUser,
    output: nothing,
  },
});

export const userRefusals = defineRefusals({
  last_administrator: {
    status: 409,
    es: 'Debe quedar al menos un administrador. Invite antes a otro.',
    pt: 'Tem de ficar pelo menos um administrador. Convide primeiro outro.',
  },
  nothing_to_invite_to: {
    status: 409,
    es: 'Esta persona no podría entrar: está desactivada o no tiene acceso a ningún cliente',
    pt: 'Esta pessoa não conseguiria entrar: está desativada ou não tem acesso a nenhum cliente',
  },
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
