import { sql } from 'kysely';
import type { Db } from './database';
import type { DB } from './schema.generated';

/**
 * Makes those who name the same thing take turns, until the transaction ends. It is for what has no row to lock:
 * a table's rows that do not exist yet, or a kind of work.
 */
export async function takeTurn(db: Db, at: keyof DB | 'importing' | 'editing', which = ''): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`${at} ${which}`}, 0))`.execute(db);
}
