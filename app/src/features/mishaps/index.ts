import type { Feature } from '../../ui';

export const mishaps: Feature = { screens: {} };
