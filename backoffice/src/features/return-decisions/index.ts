import type { Feature } from '../../ui';

export const returnDecisions: Feature = { pages: [] };
