import { clientRoutes } from './routes/clients';
import { tokenRoutes } from './routes/tokens';

/** What the back office and the supplier's ERP call. */
export const supplierRoutes = {
  ...clientRoutes,
  ...tokenRoutes,
};
