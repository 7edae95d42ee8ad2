import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, space, useColours, type Icon, type Tone } from './theme';

export function Badge({
  label,
  tone = 'neutral',
  icon: Symbol,
}: {
  label: string;
  tone?: Tone;
  icon?: Icon;
}): ReactNode {
  const colours = useColours();
  return (
    <View style={[styles.badge, { backgroundColor: colours[`${tone}Soft`] }]}>
      {Symbol && <Symbol size={14} color={colours[tone]} />}
      <Text variant="badge" colour={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
});
