import { translations, type Day } from '@iol/domain';
import { DatePickerInput, type DatePickerInputProps } from '@mantine/dates';
import type { ReactNode } from 'react';
import { useCommonStrings, useStrings } from '../i18n';
import type { Field } from './use-filters';

const arrows = translations({
  es: { previousLabel: 'Anterior', nextLabel: 'Siguiente' },
  pt: { previousLabel: 'Anterior', nextLabel: 'Seguinte' },
});

export function DayInput({
  value,
  onChange,
  ...field
}: Field<Day> & Omit<DatePickerInputProps, keyof Field<Day>>): ReactNode {
  return (
    <DatePickerInput
      {...field}
      {...useStrings(arrows)}
      highlightToday
      weekendDays={[]}
      clearButtonProps={{ 'aria-label': useCommonStrings().clear }}
      valueFormat="DD/MM/YYYY"
      value={value ?? null}
      onChange={(day) => onChange(day ?? undefined)}
    />
  );
}
