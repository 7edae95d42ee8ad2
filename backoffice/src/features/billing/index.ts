import type { Feature } from '../../ui';

export const billing: Feature = { pages: [] };
