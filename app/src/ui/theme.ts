import { createContext, use, type ComponentType } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

const light = {
  ink: '#10262E',
  muted: '#566B73',
  page: '#F3F6F7',
  card: '#FFFFFF',
  line: '#E2E9EB',
  outline: '#7D9199',
  brand: '#0B6477',
  brandSoft: '#E0F0F3',
  green: '#127A45',
  greenSoft: '#E3F5EA',
  red: '#B42318',
  redSoft: '#FDE9E7',
  amber: '#8A5A00',
  amberSoft: '#FDF0D2',
  neutral: '#4A5E66',
  neutralSoft: '#E2E9EB',
  /** Text on a ground of brand, green, red or amber. */
  onFill: '#FFFFFF',
  /** A large ground, which must not glare in a dimmed theatre. */
  brandCard: '#0B6477',
  onBrandCard: '#FFFFFF',
  scrim: 'rgba(6, 18, 23, 0.6)',
  viewfinder: '#17272D',
  onViewfinder: '#FFFFFF',
};

export type Colours = typeof light;

const dark: Colours = {
  ...light,
  ink: '#E6EFF1',
  muted: '#9DB1B8',
  page: '#0A161B',
  card: '#14252C',
  line: '#243941',
  outline: '#6A828B',
  brand: '#62BCCF',
  brandSoft: '#143943',
  green: '#5BC98D',
  greenSoft: '#123524',
  red: '#FF8A7E',
  redSoft: '#431C18',
  amber: '#E8B54F',
  amberSoft: '#3A2C0E',
  neutral: '#B4C4CA',
  neutralSoft: '#243941',
  onFill: '#07151A',
  brandCard: '#0D4B59',
  scrim: 'rgba(0, 0, 0, 0.72)',
  viewfinder: '#030A0D',
};

/** Green, red and amber mean a verdict or a state, and nothing else. */
export type Tone = 'brand' | 'green' | 'red' | 'amber' | 'neutral';
export type Icon = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

export const space = { none: 0, hair: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { small: 12, card: 16, pill: 999 } as const;
export const TARGET = 48;
export const COLUMN_WIDTH = 640;

export const typography = {
  power: { fontSize: 46, lineHeight: 54, fontWeight: '700', letterSpacing: -1 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export const palettes = { light, dark };

/** The device is asked in one place. Asked by each part, a browser can change its answer and leave half a screen behind. */
export const ColoursContext = createContext(light);

export const useColours = (): Colours => use(ColoursContext);

/** Makes a hook that gives these styles in the device's colour scheme. */
export function themed<const Styles extends Record<string, ViewStyle | TextStyle>>(
  make: (colours: Colours) => Styles,
): () => Styles {
  const styles = { light: StyleSheet.create(make(light)), dark: StyleSheet.create(make(dark)) };
  return function useStyles() {
    return useColours() === dark ? styles.dark : styles.light;
  };
}
