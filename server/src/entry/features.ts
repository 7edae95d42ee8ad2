import { accountHandlers } from '../features/account';
import { addressHandlers } from '../features/addresses';
import { auditDaily } from '../features/audit';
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
import { shippingHandlers } from '../features/shipping';
import { receivingHandlers } from '../features/receiving';
import { returnDecisionHandlers } from '../features/return-decisions';
import { lossHandlers } from '../features/losses';
import { billingHandlers } from '../features/billing';
import { stockHandlers } from '../features/stock';
import { userHandlers } from '../features/users';
import { productHandlers } from '../features/products';
import { importHandlers } from '../features/imports';
import { exportHandlers } from '../features/exports';
import { changeLogHandlers } from '../features/change-log';
import { mishapHandlers } from '../features/mishaps';
import { reportHandlers } from '../features/reports';
import { recallHandlers } from '../features/recalls';
import { pickListHandlers } from '../features/pick-list';
import { registerHandlers } from '../features/register';
import { countHandlers } from '../features/counts';
import { targetHandlers } from '../features/targets';
import { expiryHandlers, mailExpiring } from '../features/expiry';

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
  ...shippingHandlers,
  ...receivingHandlers,
  ...returnDecisionHandlers,
  ...lossHandlers,
  ...billingHandlers,
  ...stockHandlers,
  ...userHandlers,
  ...productHandlers,
  ...importHandlers,
  ...exportHandlers,
  ...changeLogHandlers,
  ...mishapHandlers,
  ...reportHandlers,
  ...recallHandlers,
  ...registerHandlers,
  ...pickListHandlers,
  ...countHandlers,
  ...targetHandlers,
  ...expiryHandlers,
};

export const scheduledJobs: Record<string, ScheduledJob> = {
  mailExpiring,
  auditDaily,
  purgeExpired,
};
