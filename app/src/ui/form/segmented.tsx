import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text';
import { radius, space, TARGET, themed } from '../theme';
import { Touchable } from '../touchable';
import type { Binding } from './field';
import type { Option } from './select-field';

type Props<Value> = Binding<NoInfer<Value>> & { /** For screen readers. */ label: string; options: Option<Value>[] };

export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isChosen && styles.chosen]}>
              <Text variant="label" colour={isChosen ? 'ink' : 'neutral'} centred>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed((colours) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.card, backgroundColor: colours.neutralSoft },
  segment: { flexGrow: 1, minWidth: TARGET, maxWidth: '100%', minHeight: TARGET, padding: space.xs },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colours.card, borderColor: colours.outline },
}));
