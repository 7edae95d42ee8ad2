import type { PlanLine, Surgery, SurgeryHeading, SurgeryOrder } from '@iol/contract';
import {
  dayIn,
  instantAt,
  openOrderStatuses,
  ordersOfLines,
  plusDays,
  readinessOf,
  type PlannedLens,
  type SurgeryToCheck,
} from '@iol/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { isRecalled, productOf } from '../../db/fragments';
import type { DB } from '../../db/schema.generated';
import type { Answer, Given } from '../../http/handler';
import { accept, found, type ClientScope } from '../../scope';

type SurgeryRow = SurgeryHeading & Pick<Surgery, 'status' | 'version' | 'planConfirmed'>;
type SurgeryQuery = SelectQueryBuilder<DB, 'surgery' | 'surgeryPatient', SurgeryRow>;

const plannedLenses = sql<PlannedLens[]>`(
  select coalesce(json_agg(json_build_object('role', line.role, 'product', ${productOf('line.productId')})), '[]')
  from plan_line line where line.surgery_id = surgery.id)`;

const planWithUnits = sql<Omit<PlanLine, 'onOrder'>[]>`(
  select coalesce(json_agg(json_build_object(
    'id', line.id, 'role', line.role, 'product', ${productOf('line.productId')},
    'heldUnit', (
      select json_build_object('id', unit.id, 'serial', unit.serial, 'lot', unit.lot, 'expiry', unit.expiry,
        'recalled', ${isRecalled('unit')}, 'warehouseName', warehouse.name)
      from stock_item unit join warehouse on warehouse.id = unit.warehouse_id where unit.plan_line_id = line.id)
  ) order by line.role, line.created_at), '[]')
  from plan_line line where line.surgery_id = surgery.id)`;

const openOrders = sql<SurgeryOrder[]>`(
  select coalesce(json_agg(json_build_object(
    'id', o.id, 'number', o.number, 'planLineId', o.plan_line_id, 'status', o.status, 'deliveryDate', o.delivery_date
  ) order by o.number), '[]')
  from lens_order o where o.surgery_id = surgery.id and o.status = any(${openOrderStatuses}))`;

// In the `where`, the status would draw the planner to a partial index, which it would read whole.
const hasImplant = sql<boolean>`(
  select count(*) filter (where implant.status <> 'void') > 0 from implant where surgery_id = surgery.id)`;

function selectSurgeries({ db, client }: ClientScope): SurgeryQuery {
  return db
    .selectFrom('surgery')
    .innerJoin('surgeryPatient', 'surgeryPatient.surgeryId', 'surgery.id')
    .select(['id', 'startsAt', 'room', 'patientRef', 'eye', 'status', 'version', 'planConfirmed'])
    .where('surgery.clientId', '=', client.id);
}

async function readInFull({ client }: ClientScope, query: SurgeryQuery): Promise<Surgery[]> {
  const surgeonName = sql<string | null>`surgeon_name_of(surgery.id)`;
  const rows = await query
    .select(['notes', 'surgeonId', surgeonName.as('surgeonName'), planWithUnits.as('plan')])
    .select([openOrders.as('openOrders'), hasImplant.as('hasImplant')])
    .execute();
  return rows.map((row) => {
    const plan = row.plan.map((line) => ({
      ...line,
      onOrder: ordersOfLines(row.openOrders, [line]).length > 0,
    }));
    return { ...row, plan, readiness: readinessOf(plan, dayIn(row.startsAt, client.timeZone)) };
  });
}

export async function findSurgery(scope: ClientScope, id: string): Promise<Surgery | undefined> {
  const [surgery] = await readInFull(scope, selectSurgeries(scope).where('id', '=', id));
  return surgery;
}

/** Only what a verdict needs, because the nurse is waiting for it. */
export function findSurgeryToCheck(scope: ClientScope, id: string): Promise<(SurgeryRow & SurgeryToCheck) | undefined> {
  return selectSurgeries(scope).select(plannedLenses.as('plan')).where('id', '=', id).executeTakeFirst();
}

export async function getSurgery(scope: ClientScope, { id }: Given<'getSurgery'>): Answer<'getSurgery'> {
  return found(await findSurgery(scope, id));
}

export async function listSurgeries(scope: ClientScope, { from, to }: Given<'listSurgeries'>): Answer<'listSurgeries'> {
  const startOf = (day: string): string => instantAt(day, '00:00', scope.client.timeZone).toISOString();
  const query = selectSurgeries(scope)
    .where('startsAt', '>=', startOf(from))
    .where('startsAt', '<', startOf(plusDays(to, 1)))
    .orderBy('startsAt')
    .orderBy('room');
  return accept({ items: await readInFull(scope, query) });
}
