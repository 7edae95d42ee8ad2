import { clientRoutes } from './routes/clients';
import { tokenRoutes } from './routes/tokens';
import { shippingRoutes } from './routes/shipping';
import { returnDecisionRoutes } from './routes/return-decisions';
import { lossRoutes } from './routes/losses';
import { billingRoutes } from './routes/billing';
import { stockRoutes } from './routes/stock';
import { userRoutes } from './routes/users';
import { productRoutes } from './routes/products';
import { importRoutes } from './routes/imports';
import { exportRoutes } from './routes/exports';
import { changeLogRoutes } from './routes/change-log';
import { reportSettlementRoutes } from './routes/report-settlement';
import { recallRoutes } from './routes/recalls';
import { clientCountRoutes } from './routes/client-counts';

/** What the back office and the supplier's ERP call. */
export const supplierRoutes = {
  ...clientRoutes,
  ...tokenRoutes,
  ...shippingRoutes,
  ...returnDecisionRoutes,
  ...lossRoutes,
  ...billingRoutes,
  ...stockRoutes,
  ...userRoutes,
  ...productRoutes,
  ...importRoutes,
  ...exportRoutes,
  ...changeLogRoutes,
  ...reportSettlementRoutes,
  ...recallRoutes,
  ...clientCountRoutes,
};
