import type { InvoiceHeading } from '@iol/contract';
import { checkAccess, permissions } from '@iol/domain';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { surgeryHeadingOf } from '../../db/fragments';
import type { Answer, Given } from '../../http/handler';
import { found, type ClientScope } from '../../scope';
import { selectInvoices } from '../invoices';
import { selectNotes } from './select-notes';

async function readInvoicesOf(scope: ClientScope, noteId: string): Promise<InvoiceHeading[]> {
  if (checkAccess(permissions.invoices, { role: scope.role, modules: scope.client.modules })) return [];
  return selectInvoices(scope)
    .where('id', 'in', scope.db.selectFrom('invoiceLineNote').select('invoiceId').where('deliveryNoteId', '=', noteId))
    .orderBy('issuedAt', 'desc')
    .orderBy('arrival', 'desc')
    .execute();
}

export async function getDeliveryNote(scope: ClientScope, { id }: Given<'getDeliveryNote'>): Answer<'getDeliveryNote'> {
  const inFull = selectNotes(scope)
    .leftJoin('implant', 'implant.id', 'note.implantId')
    .select(['note.parties', 'implant.surgeonName', 'implant.scannedByName', 'implant.overrides'])
    .select(({ selectFrom }) => [
      surgeryHeadingOf('implant.surgeryId').as('surgery'),
      selectFrom('typedReason')
        .select('text')
        .whereRef('typedReason.implantId', '=', 'implant.id')
        .where('kind', '=', 'override')
        // A move to the right surgery may have left nothing to override.
        .where((eb) => eb(eb.fn('cardinality', ['implant.overrides']), '>', 0))
        .orderBy('typedReason.id', 'desc')
        .limit(1)
        .as('overrideReason'),
      jsonObjectFrom(
        selectFrom('lensOrder as restock')
          .select(['restock.id', 'restock.status', 'deliveryDate', 'address'])
          .whereRef('restock.implantId', '=', 'implant.id')
          .orderBy('restock.number')
          .limit(1),
      ).as('restock'),
    ])
    .where('note.id', '=', id);
  const [note, invoices] = await Promise.all([inFull.executeTakeFirst(), readInvoicesOf(scope, id)]);
  return found(note && { ...note, overrides: note.overrides ?? [], invoices });
}
