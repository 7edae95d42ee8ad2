import { getDeliveryNote } from './get-delivery-note';
import { getDeliveryNotePdf } from './get-delivery-note-pdf';
import { listDeliveryNotes } from './list-delivery-notes';
import { setPurchaseOrder } from './set-purchase-order';

export const deliveryNoteHandlers = { getDeliveryNote, getDeliveryNotePdf, listDeliveryNotes, setPurchaseOrder };
export { raiseDeliveryNote } from './raise-delivery-note';
export { voidNoteOf } from './void-delivery-note';
