import type { Surgeon } from '@iol/contract';
import { eyes, mightBeName } from '@iol/domain';
import type { ReactNode } from 'react';
import type * as z from 'zod';
import { useStrings, useWords } from '../../i18n';
import {
  DayField,
  Fill,
  Row,
  SegmentedField,
  SelectField,
  TextField,
  TimeField,
  type Form,
  type Option,
} from '../../ui';
import { strings } from './strings';
import type { surgeryForm } from './surgery-form';

export const surgeonOptions = (surgeons: Surgeon[], nobody: string): Option[] => [
  { value: '', label: nobody },
  ...surgeons.map(({ id, fullName }) => ({ value: id, label: fullName })),
];

interface Props {
  form: Form<z.input<typeof surgeryForm>, unknown>;
  surgeons: Surgeon[];
}

export function SurgeryFields({ form, surgeons }: Props): ReactNode {
  const t = useStrings(strings);
  const words = useWords();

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
      <SelectField
        label={words.role.surgeon}
        options={surgeonOptions(surgeons, t.noSurgeon)}
        value={form.values.surgeonId ?? ''}
        error={form.field('surgeonId').error}
        onChange={(id) => form.set({ surgeonId: id || null })}
      />
      <TextField
        label={t.patientRef}
        warning={mightBeName(form.values.patientRef ?? '') ? t.mightBeName : undefined}
        hint={t.patientRefHint}
        kind="reference"
        {...form.field('patientRef')}
      />
      <SegmentedField
        label={t.eye}
        options={eyes.map((value) => ({ value, label: `${words.eyeShort[value]} · ${words.eye[value]}` }))}
        {...form.field('eye')}
      />
      <TextField label={t.notes} kind="paragraph" {...form.field('notes')} />
    </>
  );
}
