import type { Surgery } from '@iol/contract';
import { timeOfImplant, type OverridableReason, type Unit } from '@iol/domain';
import type { Insertable } from 'kysely';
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
  surgery: Surgery;
  lens: LensCopy;
  injector?: Unit | null;
  scannedAt?: string;
  override: { refusals: OverridableReason[]; reason?: string | null };
  /** It is explanted, so its lens must be locked. */
  replaced?: LockedImplant;
  report?: Pick<LockedImplant, 'reportReason' | 'reportAbout' | 'reportStatus'>;
}

export async function recordImplant(
  scope: ClientScope,
  { surgery, lens, injector, scannedAt = scope.now, override, replaced, report }: NewImplant,
): Promise<string> {
  if (replaced) await recordExplant(scope, replaced, surgery.id);
  const { id } = await scope.db
    .insertInto('implant')
    .values({
      ...lens,
      ...report,
      clientId: scope.client.id,
      surgeryId: surgery.id,
      injectorItemId: injector?.id ?? null,
      replacesId: replaced?.id ?? null,
      overrides: override.refusals,
      surgeonName: surgery.surgeonName,
      scannedBy: scope.actor.id,
      scannedByName: scope.actor.name,
      implantedAt: timeOfImplant({ scannedAt, startsAt: surgery.startsAt, now: scope.now }),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  if (override.refusals.length > 0 && override.reason)
    await keepTypedReason(scope, { implantId: id, kind: 'override', text: override.reason });
  return id;
}
