import { accountHandlers } from '../features/account';
import { addressHandlers } from '../features/addresses';
import { catalogueHandlers } from '../features/catalogue';
import { deliveryNoteHandlers } from '../features/delivery-notes';
import { implantHandlers } from '../features/implants';
import { orderHandlers } from '../features/orders';
import { planHandlers } from '../features/plans';
import { scanHandlers } from '../features/scans';
import { signInHandlers } from '../features/sign-in';
import { surgeryHandlers } from '../features/surgeries';
import { purgeExpired, systemHandlers } from '../features/system';
import type { Handlers } from '../http/handler';
import type { ScheduledJob } from '../jobs/run-jobs';

export const handlers: Handlers = {
  ...accountHandlers,
  ...addressHandlers,
  ...catalogueHandlers,
  ...deliveryNoteHandlers,
  ...implantHandlers,
  ...orderHandlers,
  ...planHandlers,
  ...scanHandlers,
  ...signInHandlers,
  ...surgeryHandlers,
  ...systemHandlers,
};

export const scheduledJobs: Record<string, ScheduledJob> = {
  purgeExpired,
};
