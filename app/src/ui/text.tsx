import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { themed, typography, type Colours } from './theme';

interface Props extends Pick<TextProps, 'children' | 'role' | 'numberOfLines' | 'selectable' | 'aria-live'> {
  variant?: keyof typeof typography;
  colour?: keyof Colours;
  centred?: boolean;
}

// The power is already so large that twice its size would break it across lines.
const MAX_POWER_SCALE = 1.25;

export function Text({
  variant = 'body',
  colour = variant === 'caption' ? 'muted' : 'ink',
  centred,
  ...rest
}: Props): ReactNode {
  const inks = useInks();
  return (
    <NativeText
      {...rest}
      maxFontSizeMultiplier={variant === 'power' ? MAX_POWER_SCALE : 2}
      style={[styles.text, styles[variant], inks[colour], centred && styles.centred]}
    />
  );
}

// In a browser a sheet is compiled once, and an inline style at every drawing.
const styles = StyleSheet.create({ ...typography, text: { flexShrink: 1 }, centred: { textAlign: 'center' } });
const useInks = themed((colours) =>
  Object.fromEntries(Object.entries(colours).map(([name, color]) => [name, { color }])),
);
