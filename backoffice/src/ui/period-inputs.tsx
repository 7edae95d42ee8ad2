import type { PeriodFilter } from '@iol/contract';
import { translations } from '@iol/domain';
import { DatePickerInput } from '@mantine/dates';
import type { ReactNode } from 'react';
import { useCommonStrings, useStrings } from '../i18n';

const strings = translations({
  es: { from: 'Desde', to: 'Hasta', previous: 'Anterior', next: 'Siguiente' },
  pt: { from: 'Desde', to: 'Até', previous: 'Anterior', next: 'Seguinte' },
});

type Period = Pick<PeriodFilter, 'from' | 'to'>;

/** A list's first and last day. Either may stay open, and they cannot cross. */
export function PeriodInputs({ value, onChange }: { value: Period; onChange(change: Period): void }): ReactNode {
  const t = useStrings(strings);
  const { clear } = useCommonStrings();
  const limits = { from: { maxDate: value.to }, to: { minDate: value.from } };
  return (['from', 'to'] as const).map((end) => (
    <DatePickerInput
      key={end}
      {...limits[end]}
      w={135}
      clearable
      weekendDays={[]}
      aria-label={t[end]}
      placeholder={t[end]}
      previousLabel={t.previous}
      nextLabel={t.next}
      clearButtonProps={{ 'aria-label': clear }}
      valueFormat="DD/MM/YYYY"
      value={value[end] ?? null}
      onChange={(day) => onChange({ [end]: day ?? undefined })}
    />
  ));
}
