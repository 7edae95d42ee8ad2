import { takeTurn } from '../db/take-turn';
import type { Scope } from '../scope';

/** Units that do not exist yet have no row to lock. Take it before any unit's lock. */
export async function lockStockEntry({ db }: Scope): Promise<void> {
  await takeTurn(db, 'stockItem');
}
