import { day, surgeryFields } from '@iol/contract';
import { eyes } from '@iol/domain';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useStrings, useWords } from '../../i18n';
import { DayField, Field, Fill, Row, Segmented, TextField, TimeField, type Form } from '../../ui';
import { strings } from './strings';

export const surgeryForm = surgeryFields.omit({ startsAt: true }).extend({ day, time: z.iso.time() });

export function SurgeryFields({ form }: { form: Form<z.input<typeof surgeryForm>, unknown> }): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const eye = form.field('eye');
  return (
    <>
      <Row top wrap>
        <Fill minWidth={150}>
          <DayField label={t.date} {...form.field('day')} />
        </Fill>
        <Fill minWidth={110}>
          <TimeField label={t.time} {...form.field('time')} />
        </Fill>
      </Row>
      <TextField label={t.room} {...form.field('room')} />
      <TextField label={t.patientRef} hint={t.patientRefHint} kind="reference" {...form.field('patientRef')} />
      <Field label={t.eye} error={eye.error}>
        <Segmented
          label={t.eye}
          options={eyes.map((value) => ({ value, label: `${words.eyeShort[value]} · ${words.eye[value]}` }))}
          {...eye}
        />
      </Field>
      <TextField label={t.notes} kind="paragraph" {...form.field('notes')} />
    </>
  );
}
