import type { ReportedLabel } from '@iol/domain';
import type { Given } from '../../http/handler';
import type { ClientScope } from '../../scope';
import type { LensCopy } from '../implants';
import { storable } from './keep-scans';

const unknownLens = { lensItemId: null, productId: null, gtin: null, serial: null, lot: null, expiry: null };

/** What the register keeps of a reported lens, and the supplier reads. */
export async function readReportedLens({ db }: ClientScope, code: string, [label]: ReportedLabel[]): Promise<LensCopy> {
  // Of a guess, only a GTIN that the code itself holds is certain.
  if (!label || (label.isGuess && !code.includes(label.gtin))) return unknownLens;
  const { gtin } = label;
  const { serial, lot, expiry } = label.isGuess ? unknownLens : label;

  const product = await db.selectFrom('product').select(['id', 'kind']).where('gtin', '=', gtin).executeTakeFirst();
  // One patient's number in ten has the check digit of a GTIN.
  const mayBeNoLabel = !product && !serial && !lot && !expiry;
  if (mayBeNoLabel || product?.kind === 'injector') return unknownLens;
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
