import {
  choosableWasteReasons,
  implantStatuses,
  overridableReasons,
  packStates,
  permissions,
  replacedLensStates,
  wasteReasons,
} from '@iol/domain';
import * as z from 'zod';
import { saying } from '../field-errors';
import { created, idOf, instant, nothing, optionalText } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { deviceShape } from '../shapes';
import { MAX_TYPED_REASON_LENGTH, typedReason } from './implants';
import { implantedDevices, reportSummaryShape } from './reports';

const noteLink = z.object({ id: z.guid(), number: z.string() }).nullable();

const implantUsage = z.object({
  ...implantedDevices,
  id: z.guid(),
  status: z.enum(implantStatuses),
  surgeryId: z.guid(),
  implantedAt: instant,
  scannedByName: z.string(),
  note: noteLink,
  overrides: z.array(z.enum(overridableReasons)),
  overrideReason: z.string().nullable(),
  report: reportSummaryShape.nullable(),
  reportText: z.string().nullable(),
  reportedCode: z.string().nullable(),
  movedByName: z.string().nullable().describe('Who last moved it here from another surgery'),
  replacesId: z.guid().nullable(),
  endedAt: instant.nullable().describe('When it was voided or explanted'),
  endedByName: z.string().nullable(),
  endReason: z.string().nullable(),
  explantSurgeryId: z.guid().nullable(),
});
export type ImplantUsage = z.infer<typeof implantUsage>;

const wasteUsage = deviceShape.extend({
  id: z.guid(),
  reason: z.enum(wasteReasons),
  reasonText: z.string().nullable(),
  wastedAt: instant,
  recordedByName: z.string(),
  voidedAt: instant.nullable(),
  note: noteLink.describe('Set once the supplier has billed it'),
});
export type WasteUsage = z.infer<typeof wasteUsage>;

const implantAsRead = z.object({ surgeryId: idOf('surgery'), id: idOf('implant') });

export const mishapRoutes = defineRoutes({
  listUsages: {
    method: 'GET',
    path: '/surgeries/:id/usages',
    summary: "A surgery's implants and wastes, and the lenses that earlier surgeries left in that eye",
    access: permissions.implants,
    input: z.object({ id: idOf('surgery') }),
    output: z.object({ implants: z.array(implantUsage), wastes: z.array(wasteUsage) }),
  },
  wasteUnit: {
    method: 'POST',
    path: '/surgeries/:surgeryId/wastes',
    summary: 'Record a lens or injector as opened and not implanted; the surgery stays as it is',
    access: permissions.implants,
    input: z
      .object({
        surgeryId: idOf('surgery'),
        stockItemId: idOf('unit'),
        reason: z.enum(choosableWasteReasons),
        reasonText: optionalText(MAX_TYPED_REASON_LENGTH).optional(),
        restock: z.boolean().optional().describe("By default the client's auto-restock setting"),
      })
      .refine(
        ({ reason, reasonText }) => reason !== 'other' || reasonText,
        saying({ es: 'Explique qué ha pasado', pt: 'Explique o que aconteceu' }, 'reasonText'),
      ),
    output: created,
  },
  voidWaste: {
    method: 'POST',
    path: '/wastes/:id/void',
    summary: 'Undo a waste booked by mistake: the unit is back in stock and its unshipped restock is withdrawn',
    access: permissions.implants,
    input: z.object({ id: idOf('waste') }),
    output: nothing,
  },
  moveImplant: {
    method: 'POST',
    path: '/surgeries/:surgeryId/implants/:id/move',
    summary: 'Move an implant to the right surgery, with its note, invoice and restock',
    access: permissions.implants,
    input: implantAsRead.extend({
      toSurgeryId: idOf('surgery'),
      toSurgeryVersion: z.int32().optional(),
      overrideReason: typedReason.optional().describe("Needed when the lens differs from that surgery's plan"),
    }),
    output: nothing,
  },
  voidImplant: {
    method: 'POST',
    path: '/surgeries/:surgeryId/implants/:id/void',
    summary: 'Void an implant that did not happen, and its note. A sealed unit is back in stock, an opened one wasted',
    access: permissions.implants,
    input: implantAsRead.extend({
      reason: typedReason,
      lens: z.enum(packStates),
      injector: z.enum(packStates).optional().describe('By default as the lens'),
      replaced: z.enum(replacedLensStates).optional().describe('The lens whose place it took: by default, in the eye'),
    }),
    output: nothing,
  },
  explantLens: {
    method: 'POST',
    path: '/implants/:id/explant',
    summary: 'Record that a lens was taken out. Its note stands, and it never returns to stock',
    access: permissions.implants,
    input: z.object({
      id: idOf('implant'),
      atSurgeryId: idOf('surgery').describe('Its own surgery, or a later one on the same eye'),
      reason: typedReason,
    }),
    output: nothing,
  },
});

export const mishapRefusals = defineRefusals({
  implant_ended: {
    status: 409,
    es: 'Este implante ya se ha anulado o explantado',
    pt: 'Este implante já foi anulado ou explantado',
  },
  not_in_this_eye: {
    status: 409,
    es: 'Esa lente no consta en este ojo antes de esta cirugía',
    pt: 'Essa lente não consta neste olho antes desta cirurgia',
  },
  already_on_surgery: {
    status: 409,
    es: 'Esta lente ya está registrada en esa cirugía',
    pt: 'Esta lente já está registada nessa cirurgia',
  },
  override_required: {
    status: 409,
    es: 'La lente no es la prevista para esa cirugía. Indique el motivo.',
    pt: 'A lente não é a prevista para essa cirurgia. Indique o motivo.',
  },
  not_wastable: {
    status: 409,
    es: 'Solo se puede registrar como abierta una unidad en stock o asignada',
    pt: 'Só é possível registar como aberta uma unidade em stock ou atribuída',
  },
  box_spoiled: {
    status: 409,
    es: 'Esta unidad ya constaba como dañada o no apta, y no puede volver al stock',
    pt: 'Esta unidade já constava como danificada ou imprópria, e não pode voltar ao stock',
  },
  waste_closed: {
    status: 409,
    es: 'Este registro ya está anulado, o el proveedor ya ha recogido la unidad',
    pt: 'Este registo já foi anulado, ou o fornecedor já levantou a unidade',
  },
});
