import { glimpse, type Unit } from '@iol/domain';
import type { Given } from '../../http/handler';
import type { ClientScope } from '../../scope';
import { copyOfLens, type LensCopy } from '../implants';

// PostgreSQL cannot store NUL, which a misread code may hold, so its printed symbol stands in.
export const storable = (code: string): string => code.replaceAll('\0', '␀');

/**
 * What the register keeps of a reported lens. The label wins over the record, which may be what failed the check.
 * Only GS1 fields are copied: the supplier reads them, and free text may name a patient.
 */
export async function readReportedLens(scope: ClientScope, code: string, item: Unit | null): Promise<LensCopy> {
  const { gtin = null, serial = null, lot = null, expiry = null } = glimpse(code, [], scope.today);
  if (item?.product.kind === 'lens')
    return { ...copyOfLens(item), lot: lot ?? item.lot, expiry: expiry ?? item.expiry };

  const product = await scope.db
    .selectFrom('product')
    .select(['id', 'kind'])
    .where('gtin', '=', gtin)
    .executeTakeFirst();
  if (product?.kind === 'injector')
    return { lensItemId: null, productId: null, gtin: null, serial: null, lot: null, expiry: null };
  return { lensItemId: null, productId: product?.id ?? null, gtin, serial, lot, expiry };
}

/** Whether a colleague has already put this lens on this surgery. With no serial, its lot has to say. */
export async function isOnSurgery(
  { db }: ClientScope,
  { surgeryId, anotherLens, lens: { code } }: Given<'reportImplant'>,
  lens: LensCopy,
): Promise<boolean> {
  const implants = await db
    .selectFrom('implant')
    .leftJoin('reportedScan', 'implantId', 'implant.id')
    .select(['gtin', 'serial', 'lot', 'lensCode'])
    .where('surgeryId', '=', surgeryId)
    .where('status', '<>', 'void')
    .execute();
  return implants.some(
    ({ gtin, serial, lot, lensCode }) =>
      lensCode === storable(code) ||
      (gtin === lens.gtin &&
        (serial && lens.serial ? serial === lens.serial : lot && lot === lens.lot && !anotherLens)),
  );
}
