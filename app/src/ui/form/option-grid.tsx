import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReveal } from '../scroll-area';
import { Text } from '../text';
import { radius, space, TARGET, themed } from '../theme';
import { Touchable } from '../touchable';
import type { Binding, Option } from './field';

type Props<Value> = Binding<Value> & {
  label: string;
  options: Option<Value>[];
  columns: number;
  /** The option to scroll to at first. */
  startAt?: Value;
};

/** Many short choices, all within a glance or two. */
export function OptionGrid<Value extends string>({
  label,
  options,
  columns,
  startAt,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const start = useReveal(startAt !== undefined);
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            ref={option.value === startAt ? start : undefined}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.cell, { width: `${99.9 / columns}%` }, isChosen && styles.chosen]}
          >
            <Text variant="strong" colour={isChosen ? 'onFill' : 'ink'}>
              {option.label}
            </Text>
            {option.badge ? (
              <Text variant="badge" colour={isChosen ? 'onFill' : 'brand'} centred>
                {option.badge}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </View>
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
  cell: { minHeight: TARGET, alignItems: 'center', paddingVertical: space.m, borderRadius: radius.small },
  chosen: { backgroundColor: colours.brand },
}));
