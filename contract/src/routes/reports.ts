import { permissions, productKinds, reasons, reportStatuses } from '@iol/domain';
import * as z from 'zod';
import { created } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { deviceShape, partlyKnownDeviceShape } from '../shapes';
import { implantFields, typedReason } from './implants';
import { scannedCode } from './scans';

export const implantedDevices = {
  lens: partlyKnownDeviceShape.extend({ stockItemId: z.guid().nullable() }),
  injector: deviceShape.extend({ stockItemId: z.guid() }).nullable(),
};

export const reportSummaryShape = z.object({
  status: z.enum(reportStatuses),
  reason: z.enum(reasons),
  about: z.enum(productKinds).describe('Which box failed its check'),
});

const reportedScan = z.object({
  code: scannedCode,
  pickedItemId: z.guid().optional().describe('The candidate that the user chose'),
});

export const reportRoutes = defineRoutes({
  reportImplant: {
    method: 'POST',
    path: '/implants/report',
    summary: 'Enter an implant that fails its checks in the register, for the supplier to settle',
    access: permissions.implants,
    input: implantFields.extend({ lens: reportedScan, injector: reportedScan.optional(), reason: typedReason }),
    output: created,
  },
});

export const reportRefusals = defineRefusals({
  nothing_to_report: {
    status: 409,
    es: 'Este implante ya supera las comprobaciones. Confírmelo como de costumbre.',
    pt: 'Este implante já passa nas verificações. Confirme-o como habitualmente.',
  },
});
