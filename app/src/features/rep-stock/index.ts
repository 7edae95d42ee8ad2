import type { Feature } from '../../ui';

export const repStock: Feature = { screens: {} };
