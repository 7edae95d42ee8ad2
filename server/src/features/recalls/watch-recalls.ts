import { sql } from 'kysely';
import { anyOf } from '../../db/fragments';
import type { Scope } from '../../scope';
import { mailAffected } from './mail-recall';
import { reachOf, readReachedClients } from './reach';

interface Covered {
  id: string;
  units: number;
  used: number;
}

/** For each open recall that covers something there. */
async function countCovered({ db }: Scope, clientId: string): Promise<Covered[]> {
  const { rows } = await sql<Covered>`
    select recall.id, count(*)::int as units, count(*) filter (where status in ('implanted', 'explanted'))::int as used
    from recall, lateral ${reachOf(sql.ref('recall.id'), clientId)} reach
    where lifted_at is null and status <> 'returned' group by recall.id
  `.execute(db);
  return rows;
}

/**
 * A report, a correction or a new product can bring an implant under a recall whose mail and banner are long gone. Call
 * this before the change, and the function that it gives after it: that mails the client about each recall that now
 * covers more units, or more patients.
 */
export async function watchRecalls(scope: Scope, clientId: string): Promise<() => Promise<void>> {
  const before = await countCovered(scope, clientId);
  return async () => {
    for (const { id, units, used } of await countCovered(scope, clientId)) {
      const was = before.find((recall) => recall.id === id);
      if (!was || units > was.units || used > was.used)
        await mailAffected(scope, id, await readReachedClients(scope, id, clientId));
    }
  };
}

/** The same for every client that has reported a box with one of these GTINs. */
export async function watchRecallsOfReported(scope: Scope, gtins: string[]): Promise<() => Promise<unknown>> {
  const reported = scope.db.selectFrom('reportedLabel').select('clientId').distinct().where('gtin', '=', anyOf(gtins));
  const watches = await Promise.all((await reported.execute()).map(({ clientId }) => watchRecalls(scope, clientId)));
  return () => Promise.all(watches.map((mail) => mail()));
}
