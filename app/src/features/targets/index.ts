import type { Feature } from '../../ui';

export const targets: Feature = { screens: {} };
