import type { IdentifyReason, ProductKind, Scanned, Unit } from '@iol/domain';
import type { ClientScope } from '../../scope';
import { identify } from '../scans';

interface UnitReference {
  id?: string | null;
  serial?: string | null;
}

export type Resolved =
  { id: string; claimedSerial?: string | null } | { id?: undefined; reason: IdentifyReason | null };

/** The app names a unit by its id, and other programs by its serial. Null when neither was given. */
export async function resolveUnit(
  scope: ClientScope,
  kind: ProductKind,
  { id, serial }: UnitReference,
): Promise<Resolved | null> {
  if (id) return { id, claimedSerial: serial };
  if (!serial) return null;

  const { reason, item, candidates } = await identify(scope, serial);
  if (item && !reason) return { id: item.id };
  const [only, ...others] = candidates.filter(
    (unit) => (unit.serial ?? unit.lot) === serial && unit.product.kind === kind,
  );
  return only && others.length === 0 ? { id: only.id } : { reason };
}

/** Undefined when the id is not one of this client's. */
export function amongLocked(resolved: Resolved, locked: Map<string, Unit>): Scanned | undefined {
  if (resolved.id === undefined) return { item: null, reason: resolved.reason, exact: false };
  const item = locked.get(resolved.id);
  const contradicts = resolved.claimedSerial && resolved.claimedSerial !== item?.serial;
  return item && { item, reason: contradicts ? 'label_mismatch' : null, exact: false };
}
