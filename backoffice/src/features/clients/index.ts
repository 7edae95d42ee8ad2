import type { Feature } from '../../ui';

export const clients: Feature = { pages: [] };
