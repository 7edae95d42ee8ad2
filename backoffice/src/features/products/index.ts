import type { Feature } from '../../ui';

export const products: Feature = { pages: [] };
