import { accountRoutes } from './routes/account';
import { addressRoutes } from './routes/addresses';
import { catalogueRoutes } from './routes/catalogue';
import { deliveryNoteRoutes } from './routes/delivery-notes';
import { implantRoutes } from './routes/implants';
import { orderRoutes } from './routes/orders';
import { planRoutes } from './routes/plans';
import { scanRoutes } from './routes/scans';
import { signInRoutes } from './routes/sign-in';
import { surgeryRoutes } from './routes/surgeries';
import { inventoryRoutes } from './routes/inventory';
import { returnRoutes } from './routes/returns';
import { invoiceRoutes } from './routes/invoices';
import { repStockRoutes } from './routes/rep-stock';
import { passkeyRoutes } from './routes/passkeys';
import { receivingRoutes } from './routes/receiving';
import { mishapRoutes } from './routes/mishaps';
import { reportRoutes } from './routes/reports';
import { recallNoticeRoutes } from './routes/recall-notices';
import { pickListRoutes } from './routes/pick-list';
import { registerRoutes } from './routes/register';
import { countRoutes } from './routes/counts';
import { targetRoutes } from './routes/targets';
import { expiryRoutes } from './routes/expiry';

/** The routes that the app calls. They stand apart so that its bundle leaves out the supplier's. */
export const appRoutes = {
  ...accountRoutes,
  ...addressRoutes,
  ...catalogueRoutes,
  ...deliveryNoteRoutes,
  ...implantRoutes,
  ...orderRoutes,
  ...planRoutes,
  ...scanRoutes,
  ...signInRoutes,
  ...surgeryRoutes,
  ...inventoryRoutes,
  ...returnRoutes,
  ...invoiceRoutes,
  ...repStockRoutes,
  ...passkeyRoutes,
  ...receivingRoutes,
  ...mishapRoutes,
  ...reportRoutes,
  ...recallNoticeRoutes,
  ...registerRoutes,
  ...pickListRoutes,
  ...countRoutes,
  ...targetRoutes,
  ...expiryRoutes,
};
