import type { Feature } from '../../ui';

export const register: Feature = { screens: {} };
