import { isAdjustable, keyOfBox, writeElementString } from '@iol/domain';

/** As the app sends it. A lot takes `qty`. */
export const scanOf = ({ qty = 1, ...unit }, changedAt = new Date().toISOString()) => ({
  box: keyOfBox(unit),
  code: writeElementString(unit),
  qty,
  changedAt,
});

/** An open count of the clinic's first warehouse, with those units scanned. */
export async function startCount({ rep, warehouseIds }, units = [], models = []) {
  const { id } = await rep.call('startCount', { warehouseId: warehouseIds[0], models });
  const count = {
    id,
    scan: (...seen) => rep.call('saveCountScans', { id, scans: seen.map((unit) => scanOf(unit)) }),
    review: () => rep.call('getCountReview', { id }),
    /** The input that books every adjustment in the review as it is now. */
    async closing(comment = 'Recuento trimestral') {
      const lines = (await count.review()).differences.filter(isAdjustable).map(({ key, qty }) => ({ key, qty }));
      return { id, adjustments: [{ comment, lines }] };
    },
  };
  if (units.length > 0) await count.scan(...units);
  return count;
}

export const summaryOf = ({ differences }) =>
  differences.map(({ kind, serial, lot, qty }) => `${kind} ${serial ?? `${qty} × ${lot}`}`).sort();
