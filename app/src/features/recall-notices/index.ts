import type { Feature } from '../../ui';

export const recallNotices: Feature = { screens: {} };
