import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCommonStrings } from '../../i18n';
import { Text } from '../text';
import { radius, space, TARGET, themed } from '../theme';
import { Touchable } from '../touchable';
import { Field, PickerField, type Binding, type FieldProps } from './field';

const twoDigitSteps = (count: number, step: number): string[] =>
  Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0'));

const HOURS = twoDigitSteps(24, 1);
const MINUTES = twoDigitSteps(12, 5);

function NumberGrid({
  label,
  numbers,
  value,
  onChange,
}: Binding<string> & { label: string; numbers: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {numbers.map((number) => (
          <Touchable
            key={number}
            role="radio"
            aria-checked={number === value}
            onPress={() => onChange(number)}
            style={[styles.cell, number === value && styles.chosen]}
          >
            <Text colour={number === value ? 'onFill' : 'ink'}>{number}</Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

/** `HH:mm` in two taps, which a gloved hand does better than it turns a wheel. */
export function TimeField({ value, onChange, ...field }: FieldProps & Binding<string>): ReactNode {
  const t = useCommonStrings();
  const [hour = '09', minute = '00'] = value?.split(':') ?? [];
  return (
    <PickerField {...field} icon={Clock} shown={value}>
      {(close) => (
        <>
          <NumberGrid
            label={t.hour}
            numbers={HOURS}
            value={hour}
            onChange={(chosen) => onChange(`${chosen}:${minute}`)}
          />
          <NumberGrid
            label={t.minutes}
            numbers={MINUTES}
            value={minute}
            onChange={(chosen) => {
              onChange(`${hour}:${chosen}`);
              close();
            }}
          />
        </>
      )}
    </PickerField>
  );
}

const useStyles = themed((colours) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  cell: {
    width: '16.66%',
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
  chosen: { backgroundColor: colours.brand },
}));
