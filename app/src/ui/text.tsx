import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typography, useColours, type Colours } from './theme';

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
  const style = { color: useColours()[colour], textAlign: centred ? 'center' : undefined, flexShrink: 1 } as const;
  return (
    <NativeText
      {...rest}
      maxFontSizeMultiplier={variant === 'power' ? MAX_POWER_SCALE : 2}
      style={[typography[variant], style]}
    />
  );
}
