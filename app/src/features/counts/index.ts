import type { Feature } from '../../ui';

export const counts: Feature = { screens: {} };
