import {
  eyes,
  orderStatuses,
  PATIENT_REF_MAX_LENGTH,
  permissions,
  planRoles,
  plusDays,
  readinesses,
  surgeryStatuses,
} from '@iol/domain';
import * as z from 'zod';
import { saying } from '../field-errors';
import { created, day, idOf, instant, nothing, optionalText, text } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { productShape, unitShape } from '../shapes';

const planLine = z.object({
  id: z.guid(),
  role: z.enum(planRoles),
  product: productShape,
  heldUnit: unitShape
    .pick({ id: true, serial: true, lot: true, expiry: true, recalled: true, warehouseName: true })
    .nullable(),
  onOrder: z.boolean(),
});
export type PlanLine = z.infer<typeof planLine>;

export const surgeryHeadingShape = z.object({
  id: z.guid(),
  startsAt: instant,
  room: z.string(),
  patientRef: z.string(),
  eye: z.enum(eyes),
});
export type SurgeryHeading = z.infer<typeof surgeryHeadingShape>;

const surgeryOrder = z.object({
  id: z.guid(),
  number: z.int(),
  planLineId: z.guid().nullable().describe('Null once its lens has left the plan'),
  status: z.enum(orderStatuses),
  deliveryDate: day,
});
export type SurgeryOrder = z.infer<typeof surgeryOrder>;

const surgery = surgeryHeadingShape.extend({
  notes: z.string(),
  status: z.enum(surgeryStatuses),
  version: z.int(),
  surgeonId: z.guid().nullable(),
  surgeonName: z.string().nullable(),
  plan: z.array(planLine),
  planConfirmed: z.boolean(),
  readiness: z.enum(readinesses),
  openOrders: z.array(surgeryOrder).describe('Its orders with something still to come'),
  hasImplant: z.boolean(),
});
export type Surgery = z.infer<typeof surgery>;

export const surgeryFields = z.object({
  startsAt: instant,
  room: text(40),
  patientRef: text(PATIENT_REF_MAX_LENGTH),
  eye: z.enum(eyes),
  notes: optionalText(1000).default(''),
  surgeonId: idOf('surgeon')
    .nullish()
    .describe('Left out, it stays as it was; a new surgery takes the caller, if a surgeon'),
});

export const surgeryAsRead = z.object({
  id: idOf('surgery'),
  version: z.int32().describe('As last read. If the surgery has changed since, the answer is `surgery_changed`.'),
});

const surgeon = z.object({ id: z.guid(), fullName: z.string() });
export type Surgeon = z.infer<typeof surgeon>;

const MAX_CALENDAR_DAYS = 92;

export const calendarRange = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to && to <= plusDays(from, MAX_CALENDAR_DAYS), {
    ...saying(
      {
        es: `Elija un periodo de hasta ${MAX_CALENDAR_DAYS} días`,
        pt: `Escolha um período até ${MAX_CALENDAR_DAYS} dias`,
      },
      'to',
    ),
    when: ({ issues }) => issues.length === 0,
  });

export const surgeryRoutes = defineRoutes({
  listSurgeries: {
    method: 'GET',
    path: '/surgeries',
    summary: "Surgeries between two days of the client's time zone",
    access: permissions.theatre,
    input: calendarRange,
    output: z.object({ items: z.array(surgery) }),
  },
  getSurgery: {
    method: 'GET',
    path: '/surgeries/:id',
    summary: 'A surgery with its plan',
    access: permissions.theatre,
    input: z.object({ id: idOf('surgery') }),
    output: surgery,
  },
  createSurgery: {
    method: 'POST',
    path: '/surgeries',
    summary: 'Schedule a surgery',
    access: permissions.theatre,
    input: surgeryFields.extend({ id: z.guid().optional().describe('For a draft made offline') }),
    output: created,
  },
  updateSurgery: {
    method: 'PUT',
    path: '/surgeries/:id',
    summary: 'Edit a surgery; its unshipped orders follow a new date',
    access: permissions.theatre,
    input: surgeryFields.extend(surgeryAsRead.shape),
    output: nothing,
  },
  cancelSurgery: {
    method: 'POST',
    path: '/surgeries/:id/cancel',
    summary: 'Cancel a surgery with its unshipped orders, and release its units',
    access: permissions.theatre,
    input: surgeryAsRead,
    output: nothing,
  },
  closeSurgery: {
    method: 'POST',
    path: '/surgeries/:id/close',
    summary: 'Mark a surgery done with no implant, cancel its unshipped orders and release its units',
    access: permissions.theatre,
    input: surgeryAsRead,
    output: nothing,
  },
  reopenSurgery: {
    method: 'POST',
    path: '/surgeries/:id/reopen',
    summary: 'Reopen a surgery that was cancelled, or closed with no implant',
    access: permissions.theatre,
    input: surgeryAsRead,
    output: nothing,
  },
  listSurgeons: {
    method: 'GET',
    path: '/surgeons',
    summary: "The client's surgeons",
    access: permissions.theatre,
    input: nothing,
    output: z.object({ items: z.array(surgeon) }),
  },
});

export const surgeryRefusals = defineRefusals({
  surgery_closed: { status: 409, es: 'La cirugía ya está cerrada', pt: 'A cirurgia já está encerrada' },
  cannot_reopen: {
    status: 409,
    es: 'Solo se puede reabrir una cirugía cancelada o cerrada sin implante',
    pt: 'Só é possível reabrir uma cirurgia cancelada ou encerrada sem implante',
  },
  surgery_changed: {
    status: 409,
    es: 'Alguien ha modificado esta cirugía. Revísela antes de continuar.',
    pt: 'Alguém alterou esta cirurgia. Reveja-a antes de continuar.',
  },
});
