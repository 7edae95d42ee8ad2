import type { Feature } from '../../ui';

export const settings: Feature = { screens: {} };
