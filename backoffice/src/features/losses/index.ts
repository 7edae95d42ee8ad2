import type { Feature } from '../../ui';

export const losses: Feature = { pages: [] };
