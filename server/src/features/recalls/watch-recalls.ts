import { sql } from 'kysely';
import type { Scope } from '../../scope';
import { mailAffected } from './mail-recall';
import { reachOf, readReachedClients } from './reach';

/** By the id of each open recall that covers something there. */
async function countCovered({ db }: Scope, clientId: string): Promise<Map<string, number>> {
  const { rows } = await sql<{ id: string; units: number }>`
    select recall.id, count(*)::int as units from recall, lateral ${reachOf(sql.ref('recall.id'), clientId)} reach
    where lifted_at is null and status <> 'returned' group by recall.id
  `.execute(db);
  return new Map(rows.map(({ id, units }) => [id, units]));
}

/**
 * A report or a correction can bring an implant under a recall whose mail and banner are long gone. Call this before
 * the change, and the function that it gives after it: that mails the client about each recall that now covers more.
 */
export async function watchRecalls(scope: Scope, clientId: string): Promise<() => Promise<void>> {
  const before = await countCovered(scope, clientId);
  return async () => {
    for (const [id, units] of await countCovered(scope, clientId)) {
      if (units > (before.get(id) ?? 0)) await mailAffected(scope, id, await readReachedClients(scope, id, clientId));
    }
  };
}
