import type { Identifiable, Identification } from '../labels/identify-unit';
import type { Label } from '../labels/read-label';
import { keyOfBox } from '../shipping';
import { boxOnLabel } from './scans';

export type TakenScan<Item> =
  | { outcome: 'counted' | 'unlisted' | 'repeat'; box: string }
  | { outcome: 'choose'; candidates: Item[] }
  | { outcome: 'unreadable' };

/** What one more label does to a count, given what it means among the boxes that the count expects. */
export function takeScan<Item extends Identifiable>(
  label: Label,
  { reason, item, candidates }: Identification<Item>,
  isCounted: (box: string) => boolean,
): TakenScan<Item> {
  if (reason === 'unreadable') return { outcome: 'unreadable' };

  const uncounted = candidates.filter((each) => !isCounted(keyOfBox(each)));
  if (uncounted.length > 0) return { outcome: 'choose', candidates: uncounted };

  const identity = item ?? candidates[0] ?? boxOnLabel(label);
  if (!identity.serial && !identity.lot) return { outcome: 'unreadable' };
  // With no GTIN the key starts with a space, which the server would trim.
  const box = keyOfBox(identity).trim();
  if (isCounted(box)) return { outcome: 'repeat', box };
  return { outcome: item ? 'counted' : 'unlisted', box };
}
