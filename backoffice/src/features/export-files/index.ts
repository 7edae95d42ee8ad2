import type { Feature } from '../../ui';

export const exportFiles: Feature = { pages: [] };
