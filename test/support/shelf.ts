import { plusDays } from '@iol/domain';
import { asSupplier } from '../../server/src/jobs/as-supplier';
import { createUnits } from '../../server/src/ledger';

/** Stocks many units in one statement. `labelOf(index)` gives each one's serial, lot, expiry or warehouse. */
export function stockMany(server, clinic, product, count, labelOf) {
  const place = { clientId: clinic.id, warehouseId: clinic.warehouseIds[0], productId: product.id };
  const blank = { ...place, serial: null, lot: null, expiry: plusDays(clinic.today(), 700) };
  const units = Array.from({ length: count }, (_, index) => ({ ...blank, ...labelOf(index) }));
  return asSupplier(server.runtime, (scope) => createUnits(scope, units, 'in_stock'));
}

export function recallSerials(server, product, serials) {
  const recall = { reference: `R-${serials[0]}`, productIds: [product.id], serials, openedAt: 'now' };
  return server.db.insertInto('recall').values(recall).execute();
}

export const addMember = (server, clinic, user, role) =>
  server.db.insertInto('membership').values({ userId: user.id, clientId: clinic.id, role }).execute();
