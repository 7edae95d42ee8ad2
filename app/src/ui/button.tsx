import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text } from './text';
import { radius, space, TARGET, useColours, type Colours, type Icon } from './theme';
import { Touchable } from './touchable';

const looks = {
  primary: { ground: 'brand', ink: 'onFill' },
  secondary: { ground: 'brandSoft', ink: 'brand' },
  onBrand: { ground: 'card', ink: 'brand' },
  danger: { ground: 'red', ink: 'onFill' },
  plain: { ground: null, ink: 'brand' },
} satisfies Record<string, { ground: keyof Colours | null; ink: keyof Colours }>;

interface Props {
  label: string;
  onPress(): unknown;
  icon?: Icon;
  look?: keyof typeof looks;
  disabled?: boolean;
  busy?: boolean;
}

function useLook(
  look: keyof typeof looks,
  disabled?: boolean,
): { ink: keyof Colours; color: string; backgroundColor?: string } {
  const colours = useColours();
  const { ground } = looks[look];
  const ink = disabled ? 'muted' : looks[look].ink;
  return { ink, color: colours[ink], backgroundColor: ground ? colours[disabled ? 'neutralSoft' : ground] : undefined };
}

export function Button({ iconOnly, ...props }: Props & { iconOnly?: boolean }): ReactNode {
  return iconOnly && props.icon ? <IconButton {...props} icon={props.icon} /> : <LabelledButton {...props} />;
}

function LabelledButton({ label, onPress, icon: Symbol, look = 'primary', disabled, busy }: Props): ReactNode {
  const { ink, color, backgroundColor } = useLook(look, disabled);
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, look === 'plain' && styles.plain, { backgroundColor }]}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : Symbol && <Symbol size={22} color={color} />}
      <Text variant="strong" colour={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  onPress,
  icon: Symbol,
  look = 'plain',
  disabled,
  busy,
}: Props & { icon: Icon }): ReactNode {
  const { ink } = useColours();
  const { color, backgroundColor } = useLook(look, disabled);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled || busy}
      style={[styles.iconButton, { backgroundColor }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Symbol size={24} color={look === 'plain' && !disabled ? ink : color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.card,
  },
  plain: { minHeight: TARGET, paddingHorizontal: space.xs },
  iconButton: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
});
