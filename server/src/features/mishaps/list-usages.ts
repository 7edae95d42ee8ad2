import type { ImplantUsage, SurgeryHeading, WasteUsage } from '@iol/contract';
import { sql, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { productOf } from '../../db/fragments';
import type { TypedReasonKind } from '../../db/schema.generated';
import type { Answer, Given } from '../../http/handler';
import { accept, refuse, type ClientScope } from '../../scope';
import { deviceColumns, reportSummary } from '../implants';
import { findSurgeryToCheck } from '../surgeries';

const lastReason = (...kinds: TypedReasonKind[]): RawBuilder<string | null> =>
  sql`(select text from typed_reason where implant_id = implant.id and kind = any(${kinds}) order by id desc limit 1)`;

const lastMover = sql<string | null>`(
  select moved_by_name from implant_move where implant_id = implant.id order by id desc limit 1)`;

function readImplants({ db, client }: ClientScope, at: SurgeryHeading): Promise<ImplantUsage[]> {
  const ids = sql<string>`any(array(
    select id from implant where surgery_id = ${at.id} or explant_surgery_id = ${at.id}
    union
    select implant.id from surgery_patient patient
      join surgery on surgery.id = patient.surgery_id
      join implant on implant.surgery_id = surgery.id
    where patient.client_id = ${client.id} and patient_key = upper(${at.patientRef}) and eye = ${at.eye}
      and starts_at <= ${at.startsAt} and implant.status = 'live'))`;
  return db
    .selectFrom('implant')
    .leftJoin('reportedScan', 'reportedScan.implantId', 'implant.id')
    .select(['implant.id', 'status', 'surgeryId', 'implantedAt', 'scannedByName', 'overrides', 'replacesId'])
    .select(['endedAt', 'endedByName', 'explantSurgeryId', lastReason('void', 'explant').as('endReason')])
    .select([reportSummary.as('report'), lastReason('report').as('reportText'), 'lensCode as reportedCode'])
    .select([...deviceColumns, lastReason('override').as('overrideReason'), lastMover.as('movedByName')])
    .select(({ selectFrom }) =>
      jsonObjectFrom(
        selectFrom('deliveryNote as note').select(['note.id', 'number']).whereRef('note.implantId', '=', 'implant.id'),
      ).as('note'),
    )
    .where('implant.id', '=', ids)
    .orderBy('implantedAt')
    .execute();
}

function readWastes({ db }: ClientScope, surgeryId: string): Promise<WasteUsage[]> {
  return db
    .selectFrom('waste')
    .leftJoin('typedReason', 'typedReason.wasteId', 'waste.id')
    .select(['waste.id', 'serial', 'lot', 'expiry', productOf('waste.productId').as('product')])
    .select(['reason', 'text as reasonText', 'wastedAt', 'recordedByName', 'voidedAt'])
    .select(({ selectFrom }) =>
      jsonObjectFrom(
        selectFrom('loss')
          .innerJoin('deliveryNote as note', 'note.id', 'loss.deliveryNoteId')
          .select(['note.id', 'number'])
          .whereRef('loss.stockItemId', '=', 'waste.stockItemId')
          .where('loss.status', '<>', sql.lit('recovered' as const))
          .where('waste.voidedAt', 'is', null),
      ).as('note'),
    )
    .where('surgeryId', '=', surgeryId)
    .orderBy('wastedAt')
    .execute();
}

export async function listUsages(scope: ClientScope, { id }: Given<'listUsages'>): Answer<'listUsages'> {
  const surgery = await findSurgeryToCheck(scope, id);
  if (!surgery) return refuse('not_found');
  const [implants, wastes] = await Promise.all([readImplants(scope, surgery), readWastes(scope, id)]);
  return accept({ implants, wastes });
}
