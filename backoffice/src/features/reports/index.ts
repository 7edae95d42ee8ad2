import type { Feature } from '../../ui';

export const reports: Feature = { pages: [] };
