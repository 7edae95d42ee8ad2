import { accountHandlers } from '../features/account';
import { addressHandlers } from '../features/addresses';
import { catalogueHandlers } from '../features/catalogue';
import { clientHandlers } from '../features/clients';
import { tokenHandlers } from '../features/tokens';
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
import { inventoryHandlers } from '../features/inventory';
import { returnHandlers } from '../features/returns';
import { invoiceHandlers } from '../features/invoices';
import { repStockHandlers } from '../features/rep-stock';
import { passkeyHandlers } from '../features/passkeys';

export const handlers: Handlers = {
  ...accountHandlers,
  ...addressHandlers,
  ...catalogueHandlers,
  ...clientHandlers,
  ...tokenHandlers,
  ...deliveryNoteHandlers,
  ...implantHandlers,
  ...orderHandlers,
  ...planHandlers,
  ...scanHandlers,
  ...signInHandlers,
  ...surgeryHandlers,
  ...systemHandlers,
  ...inventoryHandlers,
  ...returnHandlers,
  ...invoiceHandlers,
  ...repStockHandlers,
  ...passkeyHandlers,
};

export const scheduledJobs: Record<string, ScheduledJob> = {
  purgeExpired,
};
