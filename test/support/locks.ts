import { sql } from 'kysely';

/** Holds a lock while `work` runs, which stops commands at a chosen step. */
export const whileLocked = (server, lock, work) =>
  server.runtime.database.transact(async (db) => {
    await lock.execute(db);
    return work();
  });

export async function countWaiting({ db }) {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await waiting.execute(db)).rows.length;
}
