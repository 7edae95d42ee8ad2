import type { Feature } from '../../ui';

export const changeLog: Feature = { pages: [] };
