import type { SurgeryHeading } from '@iol/contract';
import { sql } from 'kysely';
import { productOf } from '../../db/fragments';
import { readPage } from '../../db/paging';
import type { Answer, Given } from '../../http/handler';
import { accept, type ClientScope } from '../../scope';

const itsSurgery = sql<SurgeryHeading | null>`(
  select json_build_object('id', s.id, 'startsAt', s.starts_at, 'room', s.room, 'patientRef', p.patient_ref, 'eye', s.eye)
  from surgery s join surgery_patient p on p.surgery_id = s.id where s.id = lens_order.surgery_id)`;

export async function listOrders(
  { db, client }: ClientScope,
  { from, to, after }: Given<'listOrders'>,
): Answer<'listOrders'> {
  const orders = db
    .selectFrom('lensOrder')
    .select(['id', 'number', 'surgeryId', 'qty', 'deliveryDate', 'address', 'status', 'origin'])
    .select([
      productOf('productId').as('product'),
      productOf('injectorProductId').as('injector'),
      itsSurgery.as('surgery'),
    ])
    .where('clientId', '=', client.id)
    .where((order) => order.between('deliveryDate', from, to))
    .orderBy('deliveryDate')
    .orderBy('number');
  const isLater = sql<boolean>`(delivery_date, number) > (select delivery_date, number from lens_order where id = ${after})`;
  return accept(await readPage(after ? orders.where(isLater) : orders));
}
