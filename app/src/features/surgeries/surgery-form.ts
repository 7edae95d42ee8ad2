import { day, surgeryFields } from '@iol/contract';
import { dayIn, instantAt, timeIn } from '@iol/domain';
import * as z from 'zod';

export const surgeryForm = surgeryFields.omit({ startsAt: true }).extend({ day, time: z.iso.time() });

export type SurgeryValues = z.output<typeof surgeryForm>;
type SurgeryDetails = z.output<typeof surgeryFields>;

export function valuesOf(
  { startsAt, room, patientRef, eye, notes, surgeonId }: SurgeryDetails,
  timeZone: string,
): SurgeryValues {
  return { day: dayIn(startsAt, timeZone), time: timeIn(startsAt, timeZone), room, patientRef, eye, notes, surgeonId };
}

export function detailsOf({ day: date, time, ...details }: SurgeryValues, timeZone: string): SurgeryDetails {
  return { ...details, startsAt: instantAt(date, time, timeZone).toISOString() };
}
