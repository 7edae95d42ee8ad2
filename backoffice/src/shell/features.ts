import { billing } from '../features/billing';
import { changeLog } from '../features/change-log';
import { clients } from '../features/clients';
import { counts } from '../features/counts';
import { exportFiles } from '../features/export-files';
import { imports } from '../features/imports';
import { losses } from '../features/losses';
import { passkeys } from '../features/passkeys';
import { products } from '../features/products';
import { recalls } from '../features/recalls';
import { reports } from '../features/reports';
import { returnDecisions } from '../features/return-decisions';
import { shipping } from '../features/shipping';
import { stock } from '../features/stock';
import { tokens } from '../features/tokens';
import { users } from '../features/users';
import { waiting } from '../features/waiting';
import type { Feature } from '../ui';

/** The menu's groups and their pages, in the order of the supplier's day. */
export const featureGroups = {
  work: [waiting, shipping, returnDecisions, reports, losses, billing],
  stock: [stock, counts, recalls],
  setUp: [clients, products, users, tokens, passkeys],
  data: [imports, exportFiles, changeLog],
} satisfies Record<string, Feature[]>;

export const features = Object.values(featureGroups).flat();
