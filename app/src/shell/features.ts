import { deliveryNotes } from '../features/delivery-notes';
import { home } from '../features/home';
import { implants } from '../features/implants';
import { orders } from '../features/orders';
import { surgeries } from '../features/surgeries';
import type { Feature } from '../ui';

export const features: Feature[] = [
  // Tiles and cards appear on the home screen in this order.
  home,
  surgeries,
  orders,
  implants,
  deliveryNotes,
];
