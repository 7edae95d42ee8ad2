import { identifyReasons, MAX_CODE_LENGTH, permissions } from '@iol/domain';
import * as z from 'zod';
import { defineRoutes } from '../route';
import { unitShape } from '../shapes';

export const scannedCode = z.string().max(MAX_CODE_LENGTH).describe('Exactly what the scanner or the keyboard gave');

export const identifiedShape = z.object({
  reason: z.enum(identifyReasons).nullable(),
  item: unitShape.nullable(),
  candidates: z.array(unitShape),
});

export const scanRoutes = defineRoutes({
  identifyScan: {
    method: 'POST',
    path: '/scans/identify',
    summary: "Find the client's unit that a code means, with no verdict",
    access: permissions.scanning,
    readOnly: true,
    input: z.object({
      code: scannedCode,
      receiving: z.boolean().optional().describe('A partial code then offers units in transit, not those on the shelf'),
    }),
    output: identifiedShape,
  },
});
