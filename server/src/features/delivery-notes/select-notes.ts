import type { NoteHeading } from '@iol/contract';
import type { SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { productOf } from '../../db/fragments';
import type { DB } from '../../db/schema.generated';
import type { ClientScope } from '../../scope';

type NoteQuery = SelectQueryBuilder<DB & { note: DB['deliveryNote'] }, 'note', NoteHeading>;

export function selectNotes({ db, client }: ClientScope): NoteQuery {
  return db
    .selectFrom('deliveryNote as note')
    .select(['note.id', 'note.number', 'note.createdAt', 'note.voidedAt', 'note.implantId', 'note.purchaseOrder'])
    .select(({ selectFrom }) => [
      'note.isBilled as isInvoiced',
      jsonArrayFrom(
        selectFrom('deliveryNoteLine as line')
          .innerJoin('product', 'product.id', 'line.productId')
          .select(['stockItemId', 'serial', 'lot', 'expiry', productOf('line.productId').as('product')])
          .whereRef('line.deliveryNoteId', '=', 'note.id')
          .orderBy('product.kind'),
      ).as('lines'),
    ])
    .where('note.clientId', '=', client.id);
}
