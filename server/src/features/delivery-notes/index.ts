import { getDeliveryNote } from './get-delivery-note';

export const deliveryNoteHandlers = { getDeliveryNote };
export { raiseDeliveryNote } from './raise-delivery-note';
