import { deliveryNotes } from '../features/delivery-notes';
import { home } from '../features/home';
import { implants } from '../features/implants';
import { orders } from '../features/orders';
import { passkeys } from '../features/passkeys';
import { outbox } from '../features/outbox';
import { surgeries } from '../features/surgeries';
import type { Feature } from '../ui';
import { inventory } from '../features/inventory';
import { receiving } from '../features/receiving';
import { returns } from '../features/returns';
import { invoices } from '../features/invoices';
import { profile } from '../features/profile';
import { repStock } from '../features/rep-stock';
import { settings } from '../features/settings';
import { mishaps } from '../features/mishaps';
import { recallNotices } from '../features/recall-notices';
import { register } from '../features/register';
import { counts } from '../features/counts';
import { targets } from '../features/targets';

export const features: Feature[] = [
  // Tiles and cards appear on the home screen in this order.
  home,
  recallNotices,
  surgeries,
  orders,
  implants,
  outbox,
  deliveryNotes,
  inventory,
  receiving,
  returns,
  invoices,
  profile,
  repStock,
  settings,
  passkeys,
  mishaps,
  register,
  counts,
  targets,
];
