import type { RecalledDevice } from '@iol/contract';
import { sql } from 'kysely';
import { productOf } from '../../db/fragments';
import { readPage } from '../../db/paging';
import type { Answer, Given } from '../../http/handler';
import { accept, type ClientScope } from '../../scope';
import { reachOf } from './reach';

export async function listRecalledSurgeries(
  { db, client }: ClientScope,
  { id, after }: Given<'listRecalledSurgeries'>,
): Answer<'listRecalledSurgeries'> {
  // The implants are narrowed before the join, whose size the planner cannot foresee.
  const used = sql<{ surgeryId: string; devices: RecalledDevice[] }>`(
    with reach as ${reachOf(id, client.id)}
    select surgery_id, json_agg(json_build_object(
      'product', ${productOf('reach.productId')}, 'serial', reach.serial, 'lot', reach.lot, 'expiry', reach.expiry,
      'status', case implant.status when 'live' then 'implanted' else 'explanted' end,
      'lotUnknown', lot_unknown, 'reported', reported) order by implanted_at, device.place) as devices
    from implant
    cross join unnest(array[lens_item_id, implant.id, injector_item_id]) with ordinality device (id, place)
    join reach on coalesce(reach.implant_id, reach.id) = device.id
    where implant.client_id = ${client.id} and implant.status <> 'void'
      and (lens_item_id in (select id from reach) or implant.id in (select implant_id from reach)
        or injector_item_id in (select id from reach))
    group by surgery_id)`;
  let query = db
    .selectFrom(used.as('used'))
    .innerJoin('surgery', 'surgery.id', 'used.surgeryId')
    .innerJoin('surgeryPatient', 'surgeryPatient.surgeryId', 'surgery.id')
    .select(['surgery.id', 'startsAt', 'room', 'eye', 'patientRef', 'devices'])
    .orderBy('startsAt', 'desc')
    .orderBy('surgery.id', 'desc');
  if (after)
    query = query.where(sql<boolean>`(starts_at, id) < (select starts_at, id from surgery where id = ${after})`);
  return accept(await readPage(query));
}
