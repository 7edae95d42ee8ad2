import { day, stockRoutes, type ClientUnit } from '@iol/contract';
import { formatDay, unitWords } from '@iol/domain';
import { Checkbox, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { FormDialog, useForm } from '../../ui';
import { strings } from './strings';

// Typed, day first or as boxes print it (2029-05-31): a browser's own date field may put the month first.
const typedDay = z
  .string()
  .trim()
  .transform((typed) =>
    typed
      .split('/')
      .reverse()
      .map((part) => part.padStart(2, '0'))
      .join('-'),
  )
  .pipe(day);
const correction = stockRoutes.correctUnit.input.extend({ expiry: typedDay });

export function CorrectUnitDialog({ unit, onClose }: { unit: ClientUnit; onClose(): void }): ReactNode {
  const [t, label] = [useStrings(strings), useStrings(unitWords)];
  const { id, serial, lot, expiry } = unit;
  const form = useForm(correction, { id, lot: lot ?? '', expiry: formatDay(expiry), reason: '', wholeLot: !serial });
  const correct = useWrite('correctUnit');
  const save = form.onSubmit((input) => correct.run(input, onClose));
  return (
    <FormDialog title={t.correct} attempt={correct} onSubmit={save} onClose={onClose}>
      <Text size="sm">{t.correctHint}</Text>
      <TextInput data-autofocus label={label.lot} {...form.getInputProps('lot')} />
      <TextInput label={label.expiry} description={t.dayFormat} {...form.getInputProps('expiry')} />
      <TextInput label={t.reason} {...form.getInputProps('reason')} />
      {!serial && <Checkbox label={t.wholeLot} {...form.getInputProps('wholeLot', { type: 'checkbox' })} />}
    </FormDialog>
  );
}
