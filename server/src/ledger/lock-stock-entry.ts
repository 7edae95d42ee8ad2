import { sql } from 'kysely';
import type { Scope } from '../scope';

/** Units that do not exist yet have no row to lock. Take it before any unit's lock. */
export async function lockStockEntry({ db }: Scope): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('iol.stock-entry'))`.execute(db);
}
