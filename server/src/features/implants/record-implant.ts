import type { Surgery } from '@iol/contract';
import type { OverridableReason, Unit } from '@iol/domain';
import { min } from 'date-fns/min';
import type { ClientScope } from '../../scope';

interface NewImplant {
  surgery: Surgery;
  lens: Unit;
  injector?: Unit | null;
  scannedAt?: string;
  override: { refusals: OverridableReason[]; reason?: string | null };
}

export async function recordImplant(
  scope: ClientScope,
  { surgery, lens, injector, scannedAt = scope.now, override }: NewImplant,
): Promise<string> {
  const clientId = scope.client.id;
  const { id } = await scope.db
    .insertInto('implant')
    .values({
      clientId,
      surgeryId: surgery.id,
      lensItemId: lens.id,
      productId: lens.product.id,
      gtin: lens.gtin,
      serial: lens.serial,
      lot: lens.lot,
      expiry: lens.expiry,
      injectorItemId: injector?.id ?? null,
      overrides: override.refusals,
      surgeonName: surgery.surgeonName,
      scannedBy: scope.actor.id,
      scannedByName: scope.actor.name,
      // A device's clock may run ahead.
      implantedAt: min([scannedAt, scope.now]).toISOString(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  if (override.refusals.length > 0 && override.reason) {
    await scope.db
      .insertInto('typedReason')
      .values({ clientId, implantId: id, kind: 'override', text: override.reason })
      .execute();
  }
  return id;
}
