import type { Feature } from '../../ui';

export const shipping: Feature = { pages: [] };
