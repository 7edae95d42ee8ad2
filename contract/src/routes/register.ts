import { MAX_CODE_LENGTH, permissions, reasons, registerStates } from '@iol/domain';
import * as z from 'zod';
import { after, idOf, instant, optionalText, pageOf, pdfFile } from '../fields';
import { defineRoutes } from '../route';
import { partlyKnownDeviceShape } from '../shapes';
import { periodShape, spreadsheetTypes } from './exports';
import { surgeryHeadingShape } from './surgeries';

export type RegisteredDevice = z.infer<typeof partlyKnownDeviceShape>;

const registerEntry = z.object({
  id: z.guid(),
  implantedAt: instant,
  state: z.enum(registerStates),
  surgery: surgeryHeadingShape,
  surgeonName: z.string().nullable(),
  scannedByName: z.string(),
  lens: partlyKnownDeviceShape.describe('Of a reported lens, only as much as its code gave'),
  injector: partlyKnownDeviceShape.nullable(),
  reportReason: z.enum(reasons).nullable().describe('The check that it failed, if it was reported'),
  lensCode: z.string().nullable().describe("A report's raw scan"),
  injectorCode: z.string().nullable(),
  endedAt: instant.nullable().describe('When it was explanted or voided'),
  endedByName: z.string().nullable(),
  deliveryNote: z.object({ id: z.guid(), number: z.string() }).nullable(),
});
export type RegisterEntry = z.infer<typeof registerEntry>;

const registerFilter = periodShape.safeExtend({
  text: optionalText(MAX_CODE_LENGTH)
    .optional()
    .describe("A whole GS1 code, or the start of a patient reference or of a lens's or injector's serial or lot"),
});
export type RegisterFilter = z.infer<typeof registerFilter>;

const aSearch = { method: 'POST', access: permissions.implants, readOnly: true } as const;
const anEntry = { method: 'GET', access: permissions.implants, input: z.object({ id: idOf('implant') }) } as const;

export const registerRoutes = defineRoutes({
  searchRegister: {
    ...aSearch,
    path: '/register/search',
    summary: 'The implant register, newest first, with its reported, explanted and void entries',
    input: registerFilter.safeExtend({ after }),
    output: pageOf(registerEntry),
  },
  exportRegisterCsv: {
    ...aSearch,
    path: '/register/export.csv',
    summary: 'The matching entries with their full UDI, for a program',
    longRead: true,
    input: registerFilter,
    output: { mediaType: spreadsheetTypes.csv },
  },
  exportRegisterXlsx: {
    ...aSearch,
    path: '/register/export.xlsx',
    summary: "The matching entries with their full UDI, for Excel, in the caller's language",
    longRead: true,
    input: registerFilter,
    output: { mediaType: spreadsheetTypes.xlsx },
  },
  getRegisterEntry: { ...anEntry, path: '/register/:id', summary: 'An entry of the register', output: registerEntry },
  getImplantRecordPdf: {
    ...anEntry,
    path: '/register/:id/pdf',
    summary: "An implant record, with its devices' GS1 DataMatrix codes",
    output: pdfFile,
  },
});
