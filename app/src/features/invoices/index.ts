import type { Feature } from '../../ui';

export const invoices: Feature = { screens: {} };
