import type { DeliveryNote, NoteHeading } from '@iol/contract';
import {
  deliveryNoteWords,
  describeAddress,
  describeProduct,
  formatDay,
  formatInstant,
  translations,
  unitWords,
} from '@iol/domain';
import type { Answer, Given } from '../../http/handler';
import { drawPdf } from '../../pdf';
import { found, type ClientScope } from '../../scope';
import { selectNotes } from './select-notes';

const strings = translations({
  es: { date: 'Fecha', billingAddress: 'Dirección de facturación', state: 'Estado', used: 'Unidades consumidas' },
  pt: { date: 'Data', billingAddress: 'Morada de faturação', state: 'Estado', used: 'Unidades consumidas' },
});

function drawNote(
  { language, client }: ClientScope,
  { parties, voidedAt, ...note }: NoteHeading & Pick<DeliveryNote, 'parties'>,
): Promise<Uint8Array> {
  const t = { ...deliveryNoteWords[language], ...unitWords[language], ...strings[language] };
  const { supplierName: issuer, shippingAddress, billingAddress } = parties;
  const stamp = voidedAt ? t.void.toUpperCase() : undefined;
  return drawPdf({ language, issuer, title: `${t.title} ${note.number}`, stamp, footer: t.disclaimer }, (page) => {
    page.facts([
      { label: t.client, value: `${parties.clientName}\nNIF ${parties.clientTaxId}` },
      { label: t.date, value: formatInstant(note.createdAt, client.timeZone) },
      { label: t.shippingAddress, value: shippingAddress && describeAddress(shippingAddress) },
      { label: t.billingAddress, value: billingAddress && describeAddress(billingAddress) },
      { label: t.purchaseOrder, value: note.purchaseOrder },
      { label: t.state, value: voidedAt && t.voidedOn(formatInstant(voidedAt, client.timeZone)) },
    ]);
    page.heading(note.implantId ? t.used : t.loss);
    page.table<NoteHeading['lines'][number]>(
      [
        { heading: t.product, text: ({ product }) => `${describeProduct(product)}\nGTIN ${product.gtin}` },
        { heading: t.serial, width: 124, text: ({ serial }) => serial ?? '—' },
        { heading: t.lot, width: 124, text: ({ lot }) => lot ?? '—' },
        { heading: t.expiry, width: 64, text: ({ expiry }) => formatDay(expiry) },
        { heading: t.qty, width: 54, align: 'right', text: () => '1' },
      ],
      note.lines,
    );
  });
}

/** Clinics pass it to the supplier, so nothing of the surgery is even read. */
export async function getDeliveryNotePdf(
  scope: ClientScope,
  { id }: Given<'getDeliveryNotePdf'>,
): Answer<'getDeliveryNotePdf'> {
  const note = await selectNotes(scope).select('parties').where('id', '=', id).executeTakeFirst();
  return found(note && { fileName: `${note.number}.pdf`, body: await drawNote(scope, note) });
}
