import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { productOf } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { found, type ClientScope } from '../../scope';

export async function getDeliveryNote(
  { db, client }: ClientScope,
  { id }: Given<'getDeliveryNote'>,
): Answer<'getDeliveryNote'> {
  const note = await db
    .selectFrom('deliveryNote as note')
    .leftJoin('implant', 'implant.id', 'note.implantId')
    .select(['note.id', 'note.number', 'note.createdAt', 'note.parties'])
    .select(['implant.surgeonName', 'implant.scannedByName', 'implant.overrides'])
    .select(({ selectFrom }) => [
      jsonArrayFrom(
        selectFrom('deliveryNoteLine as line')
          .innerJoin('product', 'product.id', 'line.productId')
          .select(['stockItemId', 'serial', 'lot', 'expiry', productOf('line.productId').as('product')])
          .whereRef('line.deliveryNoteId', '=', 'note.id')
          .orderBy('product.kind'),
      ).as('lines'),
      jsonObjectFrom(
        selectFrom('surgery')
          .innerJoin('surgeryPatient', 'surgeryPatient.surgeryId', 'surgery.id')
          .select(['surgery.id', 'startsAt', 'room', 'patientRef', 'eye'])
          .whereRef('surgery.id', '=', 'implant.surgeryId'),
      ).as('surgery'),
      selectFrom('typedReason')
        .select('text')
        .whereRef('typedReason.implantId', '=', 'implant.id')
        .where('kind', '=', 'override')
        .orderBy('typedReason.id', 'desc')
        .limit(1)
        .as('overrideReason'),
      jsonObjectFrom(
        selectFrom('lensOrder as restock')
          .select(['restock.id', 'restock.status', 'deliveryDate', 'address'])
          .whereRef('restock.implantId', '=', 'implant.id')
          .limit(1),
      ).as('restock'),
    ])
    .where('note.id', '=', id)
    .where('note.clientId', '=', client.id)
    .executeTakeFirst();
  return found(note && { ...note, overrides: note.overrides ?? [] });
}
