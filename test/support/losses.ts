import { asSupplier } from '../../server/src/jobs/as-supplier';
import { lockUnits, moveUnits } from '../../server/src/ledger';

export const adjust = (clinic, unit, finding) =>
  clinic.rep.call('adjustStock', { lines: [{ stockItemId: unit.id }], finding, comment: 'Recuento trimestral' });

/** A new unit that the rep has found missing or damaged. */
export async function lostUnit(clinic, finding = 'missing') {
  const unit = await clinic.stock();
  await adjust(clinic, unit, finding);
  return unit;
}

export const moveInLedger = (server, unit, event, to) =>
  asSupplier(server.runtime, async (scope) => moveUnits(scope, await lockUnits(scope, [unit.id]), { event, to }));
