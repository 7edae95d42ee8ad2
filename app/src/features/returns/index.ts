import type { Feature } from '../../ui';

export const returns: Feature = { screens: {} };
