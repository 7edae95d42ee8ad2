import type { SubjectKind } from '@iol/contract';
import type { Translations } from '@iol/domain';

const unit = { es: 'Unidad', pt: 'Unidade' };

/** What goes before a name that does not explain itself. */
export const subjectPrefixes: Partial<Record<SubjectKind, Translations<string>>> = {
  lens_order: { es: 'Pedido n.º', pt: 'Encomenda n.º' },
  shipment: { es: 'Envío', pt: 'Envio' },
  return_request: { es: 'Devolución n.º', pt: 'Devolução n.º' },
  invoice: { es: 'Factura', pt: 'Fatura' },
  stock_item: unit,
  loss: unit,
  return_line: unit,
  receiving_difference: unit,
};
