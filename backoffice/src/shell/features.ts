import { tokens } from '../features/tokens';
import { waiting } from '../features/waiting';
import type { Feature } from '../ui';
import { shipping } from '../features/shipping';
import { returnDecisions } from '../features/return-decisions';
import { losses } from '../features/losses';
import { billing } from '../features/billing';
import { stock } from '../features/stock';
import { clients } from '../features/clients';
import { users } from '../features/users';
import { products } from '../features/products';
import { imports } from '../features/imports';
import { exportFiles } from '../features/export-files';
import { changeLog } from '../features/change-log';
import { reports } from '../features/reports';
import { recalls } from '../features/recalls';
import { passkeys } from '../features/passkeys';

export const features: Feature[] = [
  // The menu lists the pages in this order.
  waiting,
  shipping,
  returnDecisions,
  losses,
  billing,
  stock,
  recalls,
  clients,
  users,
  products,
  imports,
  exportFiles,
  changeLog,
  tokens,
  reports,
  passkeys,
];
