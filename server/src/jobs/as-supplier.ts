import { dayIn } from '@iol/domain';
import { sql } from 'kysely';
import { SUPPLIER_ROLE } from '../db/roles';
import type { Runtime, Scope } from '../scope';

const SERVER_ACTOR_ID = '00000000-0000-0000-0000-000000000000';

/** A transaction with the supplier's rights, for work that no request asked for. */
export function asSupplier<Result>(
  { database, ...runtime }: Runtime,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  return database.transact(async (db) => {
    await sql`select set_config('role', ${SUPPLIER_ROLE}, true)`.execute(db);
    const now = runtime.ports.clock.now().toISOString();
    const today = dayIn(now, runtime.settings.SUPPLIER_TIME_ZONE);
    const actor = { id: SERVER_ACTOR_ID, name: runtime.settings.SUPPLIER_NAME };
    return work({ ...runtime, db, now, today, language: 'es', actor });
  });
}
