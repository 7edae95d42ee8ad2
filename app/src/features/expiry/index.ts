import type { Feature } from '../../ui';

export const expiry: Feature = { screens: {} };
