import { sql } from 'kysely';

/** What a query gives in that database role, acting for that user. */
export function rowsSeenBy(server, role, user, query) {
  return server.runtime.database.transact(async (db) => {
    await sql`select set_config('role', ${role}, true), set_config('iol.actor', ${user.id}, true)`.execute(db);
    return (await query.execute(db)).rows;
  });
}

export const joinEveryClient = (server, user, role) =>
  sql`insert into membership select ${user.id}, id, ${role} from client on conflict do nothing`.execute(server.db);
