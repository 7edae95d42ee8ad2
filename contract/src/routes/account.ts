import { countries, languages, modules, permissions, roles } from '@iol/domain';
import * as z from 'zod';
import { instant, nothing, optionalText, text } from '../fields';
import { defineRoutes } from '../route';

const membership = z.object({
  clientId: z.guid(),
  clientName: z.string(),
  role: z.enum(roles),
  modules: z.array(z.enum(modules)),
  country: z.enum(countries),
  timeZone: z.string(),
  autoRestock: z.boolean(),
  specialistPhone: z.string(),
  specialistEmail: z.string(),
});
export type Membership = z.infer<typeof membership>;

const me = z.object({
  id: z.guid(),
  email: z.string(),
  fullName: z.string(),
  licenceNo: z.string(),
  specialty: z.string(),
  locale: z.enum(languages).nullable(),
  expiryMail: z.boolean().describe('Whether a manager or rep wants the weekly mail of what expires'),
  isAdministrator: z.boolean(),
  sessionEndsAt: instant.describe('Until when the app may go on without reaching the server'),
  memberships: z.array(membership),
});
export type Me = z.infer<typeof me>;

export const accountRoutes = defineRoutes({
  getMe: {
    method: 'GET',
    path: '/me',
    summary: "The caller's profile and memberships",
    access: 'user',
    input: nothing,
    output: me,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: "Change the caller's professional record, language or weekly mail",
    access: 'user',
    input: z
      .object({
        fullName: text(120),
        licenceNo: optionalText(40),
        specialty: optionalText(80),
        locale: z.enum(languages),
        expiryMail: z.boolean(),
      })
      .partial(),
    output: nothing,
  },
  setAutoRestock: {
    method: 'PUT',
    path: '/auto-restock',
    summary: 'Choose whether "Restock this lens" starts ticked for the client',
    access: permissions.editAutoRestock,
    input: z.object({ autoRestock: z.boolean() }),
    output: nothing,
  },
});
