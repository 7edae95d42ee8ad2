import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { themed, typography, type Colours } from './theme';
import { MAX_TEXT_SCALE } from './use-room';

type Variant = keyof typeof typography;

interface Props extends Pick<TextProps, 'children' | 'role' | 'numberOfLines' | 'selectable' | 'aria-live'> {
  variant?: Variant;
  colour?: keyof Colours;
  centred?: boolean;
}

// These are already so large that twice their size would break their words across lines.
const maxScales: Partial<Record<Variant, number>> = { power: 1.25, title: 1.6, heading: 1.7 };

export const MAX_BAR_SCALE = 1.35;
export const MaxScale = createContext(MAX_TEXT_SCALE);

/** Large text grows less in what does not scroll, as in the phone's own bars, or it would fill the screen. */
export function Bar({ children }: { children: ReactNode }): ReactNode {
  return <MaxScale value={MAX_BAR_SCALE}>{children}</MaxScale>;
}

/** Gives text its full size again, inside a `Bar`. */
export function Scrolling({ children }: { children: ReactNode }): ReactNode {
  return <MaxScale value={MAX_TEXT_SCALE}>{children}</MaxScale>;
}

export const keepTogether = (words: string): string => words.replaceAll(' ', '\u00a0');

export function Text({
  variant = 'body',
  colour = variant === 'caption' ? 'muted' : 'ink',
  centred,
  ...rest
}: Props): ReactNode {
  const inks = useInks();
  const maxScale = Math.min(use(MaxScale), maxScales[variant] ?? MAX_TEXT_SCALE);
  return (
    <NativeText
      {...rest}
      maxFontSizeMultiplier={maxScale}
      style={[styles.text, styles[variant], inks[colour], centred && styles.centred]}
    />
  );
}

/** Names the part of a screen that follows it. */
export function Subheading({ children }: { children: string }): ReactNode {
  return (
    <Text variant="strong" role="heading">
      {children}
    </Text>
  );
}

// In a browser a sheet is compiled once, and an inline style at every drawing.
const styles = StyleSheet.create({ ...typography, text: { flexShrink: 1 }, centred: { textAlign: 'center' } });
const useInks = themed((colours) =>
  Object.fromEntries(Object.entries(colours).map(([name, color]) => [name, { color }])),
);
