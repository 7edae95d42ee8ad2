import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text';
import { radius, space, TARGET, themed, useColours, type Icon } from '../theme';
import { Touchable } from '../touchable';
import { Field, type Binding, type FieldProps, type Option } from './field';

type Props<Value> = Binding<NoInfer<Value>> & {
  /** For screen readers. */ label: string;
  /** An icon is drawn in place of the label. */
  options: (Option<Value> & { icon?: Icon })[];
};

export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  // With no thumb, the track would not look like something to tap.
  const isUndecided = value === undefined;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const ink = isChosen ? 'ink' : 'neutral';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            aria-label={option.icon && option.label}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isUndecided && styles.offered, isChosen && styles.chosen]}>
              {option.icon ? (
                <option.icon size={20} color={colours[ink]} />
              ) : (
                <Text variant="label" colour={ink} centred>
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function SegmentedField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & Props<Value>): ReactNode {
  return (
    <Field {...field}>
      <Segmented label={field.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

const useStyles = themed((colours) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.card, backgroundColor: colours.neutralSoft },
  segment: { flexGrow: 1, minWidth: TARGET, maxWidth: '100%', minHeight: TARGET, padding: space.xs },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  offered: { borderColor: colours.outline },
  chosen: { backgroundColor: colours.card, borderColor: colours.outline },
}));
