import { translations, type Day } from '@iol/domain';
import type { ReactNode } from 'react';
import { useStrings } from '../i18n';
import { DayInput } from './day-input';
import type { Field } from './use-filters';

const strings = translations({ es: { from: 'Desde', to: 'Hasta' }, pt: { from: 'Desde', to: 'Até' } });

/** A first and a last day. Either may stay open, and they cannot cross. */
export function PeriodInputs({ from, to }: Record<'from' | 'to', Field<Day>>): ReactNode {
  const t = useStrings(strings);
  return (
    <>
      <DayInput {...from} clearable w={135} aria-label={t.from} placeholder={t.from} maxDate={to.value} />
      <DayInput {...to} clearable w={135} aria-label={t.to} placeholder={t.to} minDate={from.value} />
    </>
  );
}
