import { sql } from 'kysely';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type ClientScope } from '../../scope';
import { lockTargets } from './lock-targets';

export async function setTargets(
  scope: ClientScope,
  { model, cylinder, from, to, units }: Given<'setTargets'>,
): Answer<'setTargets'> {
  const { db, client } = scope;
  const isInRange = sql`model = ${model} and dioptre between ${from} and ${to}
    and ${cylinder ? sql`coalesce(cylinder, 0) = ${cylinder}` : sql`true`}`;

  await lockTargets(scope);
  await sql`delete from stock_target where client_id = ${client.id} and ${isInRange}`.execute(db);
  if (units === 0) return accept({});

  const { numAffectedRows } = await sql`
    insert into stock_target (client_id, model, dioptre, cylinder, units)
    select distinct ${client.id}::uuid, model, dioptre, coalesce(cylinder, 0), ${units}::int
    from product where retired_at is null and ${isInRange}
  `.execute(db);
  return numAffectedRows ? accept({}) : refuse('no_powers_in_range');
}
