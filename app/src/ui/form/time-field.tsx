import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useCommonStrings } from '../../i18n';
import { Bar } from '../text';
import { Field, PickerField, type Binding, type FieldProps, type Option } from './field';
import { OptionGrid } from './option-grid';

const twoDigitSteps = (count: number, step: number): Option[] =>
  Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0')).map((value) => ({
    value,
    label: value,
  }));

const HOURS = twoDigitSteps(24, 1);
const MINUTES = twoDigitSteps(12, 5);

/** `HH:mm` in two taps, which a gloved hand does better than it turns a wheel. */
export function TimeField({ value, onChange, ...field }: FieldProps & Binding<string>): ReactNode {
  const t = useCommonStrings();
  const [hour = '09', minute = '00'] = value?.split(':') ?? [];
  return (
    <PickerField {...field} icon={Clock} shown={value}>
      {(close) => (
        <Bar>
          <Field label={t.hours}>
            <OptionGrid
              label={t.hours}
              columns={6}
              options={HOURS}
              value={hour}
              onChange={(chosen) => onChange(`${chosen}:${minute}`)}
            />
          </Field>
          <Field label={t.minutes}>
            <OptionGrid
              label={t.minutes}
              columns={6}
              options={MINUTES}
              value={minute}
              onChange={(chosen) => {
                onChange(`${hour}:${chosen}`);
                close();
              }}
            />
          </Field>
        </Bar>
      )}
    </PickerField>
  );
}
