import {
  eyes,
  PATIENT_REF_MAX_LENGTH,
  permissions,
  planRoles,
  plusDays,
  readinesses,
  surgeryStatuses,
} from '@iol/domain';
import * as z from 'zod';
import { saying } from '../field-errors';
import { created, day, idOf, instant, optionalText, text } from '../fields';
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

const surgery = surgeryHeadingShape.extend({
  notes: z.string(),
  status: z.enum(surgeryStatuses),
  version: z.int(),
  surgeonId: z.guid().nullable(),
  surgeonName: z.string().nullable(),
  plan: z.array(planLine),
  planConfirmed: z.boolean(),
  readiness: z.enum(readinesses),
});
export type Surgery = z.infer<typeof surgery>;

export const surgeryFields = z.object({
  startsAt: instant,
  room: text(40),
  patientRef: text(PATIENT_REF_MAX_LENGTH),
  eye: z.enum(eyes),
  notes: optionalText(1000).default(''),
  surgeonId: idOf('surgeon').optional().describe('The caller, when a surgeon leaves it out'),
});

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
});

export const surgeryRefusals = defineRefusals({
  surgery_closed: { status: 409, es: 'La cirugía ya está cerrada', pt: 'A cirurgia já está encerrada' },
  surgery_changed: {
    status: 409,
    es: 'Alguien ha modificado esta cirugía. Revísela antes de continuar.',
    pt: 'Alguém alterou esta cirurgia. Reveja-a antes de continuar.',
  },
});
