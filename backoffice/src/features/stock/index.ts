import type { Feature } from '../../ui';

export const stock: Feature = { pages: [] };
