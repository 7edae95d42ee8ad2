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
    Checkbox: { defaultProps: { radius: 'sm' } },
  },
});

export const pageColours: CSSVariablesResolver = () => ({
  variables: {},
  light: {
    '--page': '#F3F6F7',
    '--mantine-color-dimmed': '#566B73',
    '--mantine-color-placeholder': '#566B73',
    '--mantine-color-error': '#B42318',
    '--mantine-color-red-filled': '#B42318',
    '--mantine-color-red-light-color': '#B42318',
    '--mantine-color-green-light-color': '#0F6B3C',
    '--mantine-color-yellow-light-color': '#8A5A00',
  },
  dark: {
    '--page': '#0A161B',
    '--mantine-color-placeholder': '#9DB1B8',
    '--mantine-color-error': '#FF8A7E',
    '--mantine-color-brand-light': '#12404B',
    '--mantine-color-brand-light-hover': '#174E5B',
    '--mantine-color-red-light': '#3D1E1E',
    '--mantine-color-red-light-color': '#FF8A7E',
    '--mantine-color-red-filled': '#B42318',
  },
});
