import type { Feature } from '../../ui';

export const recalls: Feature = { pages: [] };
