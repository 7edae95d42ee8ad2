import { tokens } from '../features/tokens';
import { waiting } from '../features/waiting';
import type { Feature } from '../ui';

export const features: Feature[] = [
  // The menu lists the pages in this order.
  waiting,
  tokens,
];
