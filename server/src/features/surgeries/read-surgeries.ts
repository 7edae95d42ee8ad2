import type { PlanLine, Surgery, SurgeryHeading, SurgeryOrder } from '@iol/contract';
import { dayIn, openOrderStatuses, readinessOf, type PlannedLens, type SurgeryToCheck } from '@iol/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { compiledOnce } from '../../db/compiled-once';
import type { Db } from '../../db/database';
import { isRecalled, productOf } from '../../db/fragments';
import { inPeriod } from '../../db/period';
import type { DB } from '../../db/schema.generated';
import type { Answer, Given } from '../../http/handler';
import { accept, found, type ClientScope } from '../../scope';
import { bringsLens } from '../shipping';

type SurgeryRow = SurgeryHeading & Pick<Surgery, 'status' | 'version' | 'planConfirmed'>;
type FullRow = Omit<Surgery, 'readiness'>;
type SurgeryQuery<Row> = SelectQueryBuilder<DB, 'surgery' | 'surgeryPatient', Row>;
type Key = Record<'clientId' | 'id', string>;

const plannedLenses = sql<PlannedLens[]>`(
  select coalesce(json_agg(json_build_object('role', line.role, 'product', ${productOf('line.productId')})), '[]')
  from plan_line line where line.surgery_id = surgery.id)`;

const planWithUnits = sql<PlanLine[]>`(
  select coalesce(json_agg(json_build_object(
    'id', line.id, 'role', line.role, 'product', ${productOf('line.productId')},
    'onOrder', exists (select from lens_order where plan_line_id = line.id and ${bringsLens}),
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

const surgeonName = sql<string | null>`surgeon_name_of(surgery.id)`;

function selectSurgeries(db: Db, clientId: string): SurgeryQuery<SurgeryRow> {
  return db
    .selectFrom('surgery')
    .innerJoin('surgeryPatient', 'surgeryPatient.surgeryId', 'surgery.id')
    .select(['id', 'startsAt', 'room', 'patientRef', 'eye', 'status', 'version', 'planConfirmed'])
    .where('surgery.clientId', '=', clientId);
}

function selectInFull(db: Db, clientId: string): SurgeryQuery<FullRow> {
  return selectSurgeries(db, clientId)
    .select(['notes', 'surgeonId', surgeonName.as('surgeonName'), planWithUnits.as('plan')])
    .select([openOrders.as('openOrders'), hasImplant.as('hasImplant')]);
}

function withReadiness(row: FullRow, timeZone: string): Surgery {
  return { ...row, readiness: readinessOf(row.plan, dayIn(row.startsAt, timeZone)) };
}

const readInFull = compiledOnce((db, { clientId, id }: Key) => selectInFull(db, clientId).where('id', '=', id));

export async function findSurgery({ db, client }: ClientScope, id: string): Promise<Surgery | undefined> {
  const [row] = await readInFull(db, { clientId: client.id, id });
  return row && withReadiness(row, client.timeZone);
}

const readToCheck = compiledOnce((db, { clientId, id }: Key) =>
  selectSurgeries(db, clientId).select(plannedLenses.as('plan')).where('id', '=', id),
);

/** Only what a verdict needs, because the nurse is waiting for it. */
export async function findSurgeryToCheck(
  { db, client }: ClientScope,
  id: string,
): Promise<(SurgeryRow & SurgeryToCheck) | undefined> {
  const [row] = await readToCheck(db, { clientId: client.id, id });
  return row;
}

export async function getSurgery(scope: ClientScope, { id }: Given<'getSurgery'>): Answer<'getSurgery'> {
  return found(await findSurgery(scope, id));
}

export async function readSurgeries({ db, client }: ClientScope, days: Given<'listSurgeries'>): Promise<Surgery[]> {
  const rows = await selectInFull(db, client.id)
    .where(inPeriod('startsAt', days, client.timeZone))
    .orderBy('startsAt')
    .orderBy('room')
    .execute();
  return rows.map((row) => withReadiness(row, client.timeZone));
}

export async function listSurgeries(scope: ClientScope, days: Given<'listSurgeries'>): Answer<'listSurgeries'> {
  return accept({ items: await readSurgeries(scope, days) });
}
