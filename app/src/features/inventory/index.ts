import type { Feature } from '../../ui';

export const inventory: Feature = { screens: {} };
