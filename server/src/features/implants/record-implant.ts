import type { Surgery } from '@iol/contract';
import { timeOfImplant, type OverridableReason, type Unit } from '@iol/domain';
import type { Insertable } from 'kysely';
import { compiledOnce } from '../../db/compiled-once';
import type { DB } from '../../db/schema.generated';
import type { ClientScope } from '../../scope';
import { recordExplant } from './explant';
import type { LockedImplant } from './lock-implant';

export type LensCopy = Pick<LockedImplant, 'lensItemId' | 'productId' | 'gtin' | 'serial' | 'lot' | 'expiry'>;

export const copyOfLens = ({ id, product, gtin, serial, lot, expiry }: Unit): LensCopy => ({
  lensItemId: id,
  productId: product.id,
  gtin,
  serial,
  lot,
  expiry,
});

export async function keepTypedReason(
  { db, client }: ClientScope,
  reason: Omit<Insertable<DB['typedReason']>, 'clientId'>,
): Promise<void> {
  await db
    .insertInto('typedReason')
    .values({ ...reason, clientId: client.id })
    .execute();
}

interface NewImplant {
  id: string;
  surgery: Surgery;
  lens: LensCopy;
  injector?: Unit | null;
  scannedAt?: string;
  override: { refusals: OverridableReason[]; reason?: string | null };
  /** It is explanted, so its lens must be locked. */
  replaced?: LockedImplant;
  report?: Pick<LockedImplant, 'reportReason' | 'reportAbout' | 'reportStatus'>;
}

const notReported = { reportReason: null, reportAbout: null, reportStatus: null };

const insertImplant = compiledOnce((db, row: Insertable<DB['implant']>) => db.insertInto('implant').values(row));

export async function recordImplant(
  scope: ClientScope,
  { id, surgery, lens, injector, scannedAt = scope.now, override, replaced, report = notReported }: NewImplant,
): Promise<void> {
  const { refusals, reason } = override;
  await Promise.all([
    insertImplant(scope.db, {
      id,
      clientId: scope.client.id,
      surgeryId: surgery.id,
      injectorItemId: injector?.id ?? null,
      replacesId: replaced?.id ?? null,
      overrides: refusals,
      surgeonName: surgery.surgeonName,
      scannedBy: scope.actor.id,
      scannedByName: scope.actor.name,
      implantedAt: timeOfImplant({ scannedAt, startsAt: surgery.startsAt, now: scope.now }),
      ...lens,
      ...report,
    }),
    replaced && recordExplant(scope, replaced, surgery.id),
    refusals.length > 0 && reason && keepTypedReason(scope, { implantId: id, kind: 'override', text: reason }),
  ]);
}
