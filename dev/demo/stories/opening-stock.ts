import { lastOfMonth, plusDays, plusMonths } from '@iol/domain';
import type { NewUnit } from '../../../server/src/ledger';
import type { Demo } from '../demo';

// Most eyes need about +21.50 D, so shelves are deepest there.
const depthAt = (dioptre: number, peak: number): number =>
  Math.round(peak * Math.exp(-(((dioptre - 21.5) / 4.5) ** 2)));

export async function openingStock(demo: Demo): Promise<void> {
  const lenses = await demo.runtime.database.db
    .selectFrom('product')
    .selectAll()
    .where('kind', '=', 'lens')
    .orderBy('gtin')
    .execute();
  const units: NewUnit[] = [];

  for (const client of ['NORTE', 'TEJO'] as const) {
    const today = demo.today(client);
    for (const lens of lenses) {
      const isStaple = lens.model === 'Aura Mono';
      const depth = Number(isStaple) + depthAt(Number(lens.dioptre), isStaple ? 7 : lens.cylinder ? 2 : 4);
      for (let box = 0; box < depth; box++) {
        const turn = units.length;
        // A few have expired, or are about to.
        const expiry =
          turn % 29 === 0 ? plusDays(today, (turn % 7) * 27 - 12) : lastOfMonth(plusMonths(today, 9 + (turn % 40)));
        const warehouseId = demo.warehouseId(client, client === 'NORTE' && box >= 4 ? 1 : 0);
        units.push({ ...demo.newUnit(client, lens), expiry, warehouseId });
      }
    }
    const cartridge = { ...demo.newUnit(client, demo.product('AuraJet C')), serial: null, lot: 'FAB4521' };
    units.push(...Array<NewUnit>(60).fill(cartridge));
    units.push(...Array.from({ length: 8 }, () => demo.newUnit(client, demo.product('Iris Inject'))));
  }
  await demo.daysAgo(120, () => demo.stock(units));
}
