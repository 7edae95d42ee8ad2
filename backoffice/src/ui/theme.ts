import { createTheme, type CSSVariablesResolver } from '@mantine/core';

export const theme = createTheme({
  primaryColor: 'brand',
  primaryShade: 7,
  black: '#10262E',
  respectReducedMotion: true,
  defaultRadius: 'md',
  colors: {
    brand: [
      '#EFF7F9',
      '#E0F0F3',
      '#B5DDE5',
      '#8CCCDA',
      '#62BCCF',
      '#3398AE',
      '#177B90',
      '#0B6477',
      '#095363',
      '#07424F',
    ],
    dark: [
      '#E6EFF1',
      '#B4C4CA',
      '#9DB1B8',
      '#6A828B',
      '#36505A',
      '#243941',
      '#1B2F37',
      '#14252C',
      '#0A161B',
      '#030A0D',
    ],
  },
  components: {
    Badge: { defaultProps: { variant: 'light', tt: 'none', fw: 600, miw: 'max-content' } },
    Popover: { defaultProps: { shadow: 'md' } },
    Checkbox: { defaultProps: { radius: 'sm' } },
  },
});

/** A state's colour as badges, alerts and light buttons show it. */
const tone = (name: string, text: string, ground: string): Record<string, string> => ({
  [`--mantine-color-${name}-light-color`]: text,
  [`--mantine-color-${name}-light`]: ground,
  [`--mantine-color-${name}-light-hover`]: `color-mix(in srgb, ${ground}, ${text} 8%)`,
});

export const pageColours: CSSVariablesResolver = () => ({
  variables: {},
  light: {
    '--page': '#F3F6F7',
    '--track': '#E2E9EB',
    '--mantine-color-dimmed': '#566B73',
    '--mantine-color-placeholder': '#566B73',
    '--mantine-color-error': '#B42318',
    '--mantine-color-red-filled': '#B42318',
    '--mantine-color-red-filled-hover': '#951D14',
    ...tone('green', '#127A45', '#E3F5EA'),
    ...tone('yellow', '#8A5A00', '#FDF0D2'),
    ...tone('red', '#B42318', '#FDE9E7'),
    ...tone('gray', '#4A5E66', '#E2E9EB'),
  },
  dark: {
    '--page': '#0A161B',
    '--track': '#14252C',
    '--mantine-color-placeholder': '#9DB1B8',
    '--mantine-color-error': '#FF8A7E',
    '--mantine-color-red-filled': '#B42318',
    '--mantine-color-red-filled-hover': '#951D14',
    ...tone('brand', '#B5DDE5', '#12404B'),
    ...tone('green', '#5BC98D', '#123524'),
    ...tone('yellow', '#E8B54F', '#3A2C0E'),
    ...tone('red', '#FF8A7E', '#431C18'),
    ...tone('gray', '#B4C4CA', '#243941'),
  },
});
