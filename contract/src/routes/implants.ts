import { overridableReasons, permissions, reasons, warnings } from '@iol/domain';
import * as z from 'zod';
import { saying } from '../field-errors';
import { idOf, instant, optionalText, text } from '../fields';
import { defineRoutes } from '../route';
import { productShape, unitShape } from '../shapes';
import { identifiedShape, scannedCode } from './scans';
import { surgeryHeadingShape } from './surgeries';

export const MAX_TYPED_REASON_LENGTH = 500;
export const typedReason = text(MAX_TYPED_REASON_LENGTH);

const scanCheck = identifiedShape.extend({
  ok: z.boolean(),
  reason: z.enum(reasons).nullable(),
  warnings: z.array(z.enum(warnings)),
  overridable: z.array(z.enum(overridableReasons)),
  surgery: surgeryHeadingShape.extend({ version: z.int() }).nullable().describe('The surgery as it was checked'),
  planned: productShape.nullable().describe('Its primary lens'),
  plannedUnit: unitShape.nullable().describe('After a refusal, where the primary lens is on the shelf'),
  heldFor: surgeryHeadingShape.nullable().describe('The other surgery that the unit is reserved for'),
  plannedForOtherEye: surgeryHeadingShape
    .nullable()
    .describe("The surgery on this patient's other eye, when the lens fits its plan and not this one's"),
  recorded: z
    .object({ deliveryNoteId: z.guid().nullable(), scannedByName: z.string(), implantedAt: instant })
    .nullable()
    .describe('Set when the register already has this lens on this surgery'),
  checkedAt: instant,
});
export type ScanCheck = z.infer<typeof scanCheck>;

const anotherLens = z.boolean().optional().describe('Allows one more lens on a surgery that is done');

/** What confirming and reporting an implant have in common. */
export const implantFields = z.object({
  surgeryId: idOf('surgery'),
  scannedAt: instant
    .optional()
    .describe('The time for the register, by default now. Ignored if it is later, or long before the surgery'),
  restock: z.boolean().optional().describe("By default the client's auto-restock setting"),
  overrideReason: optionalText(MAX_TYPED_REASON_LENGTH).nullish(),
  overrides: z.array(z.enum(reasons)).max(reasons.length).default([]).describe("The check's `overridable` list"),
  anotherLens,
  replacesImplantId: idOf('implant').optional().describe('A lens in the same eye, which is recorded as explanted'),
});

export const implantRoutes = defineRoutes({
  checkScan: {
    method: 'POST',
    path: '/scans/check',
    summary: "Check a lens against a surgery's plan, or an injector against a lens",
    access: permissions.implants,
    readOnly: true,
    input: z.object({
      code: scannedCode,
      surgeryId: idOf('surgery').nullish(),
      lensItemId: idOf('unit').nullish().describe("Checks the code as this lens's injector"),
      pickedItemId: z.guid().optional().describe('The candidate that the user chose'),
      typed: z.boolean().optional().describe('The user typed the code, so it is never green'),
      anotherLens,
    }),
    output: scanCheck,
  },
  confirmImplant: {
    method: 'POST',
    path: '/implants/confirm',
    summary: 'Check again, then book the implant, its delivery note and its restock',
    access: permissions.implants,
    input: implantFields
      .extend({
        surgeryVersion: z.int32().optional(),
        lensSerial: optionalText(48).nullish(),
        lensItemId: idOf('unit').nullish(),
        injectorSerial: optionalText(48).nullish(),
        injectorItemId: idOf('injector_unit').nullish(),
      })
      .refine(
        (input) => input.lensSerial || input.lensItemId,
        saying({ es: 'Indique la lente', pt: 'Indique a lente' }, 'lensSerial'),
      ),
    output: z.object({ ok: z.boolean(), reason: z.enum(reasons).nullable(), deliveryNoteId: z.guid().nullable() }),
  },
});
