import type { Feature } from '../../ui';

export const imports: Feature = { pages: [] };
