import type { Feature } from '../../ui';

export const profile: Feature = { screens: {} };
