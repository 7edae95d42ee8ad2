import type { Feature } from '../../ui';

export const users: Feature = { pages: [] };
