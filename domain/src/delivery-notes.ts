import { translations } from './language';

export const deliveryNoteWords = translations({
  es: {
    title: 'Albarán de consumo',
    supplier: 'Proveedor',
    client: 'Cliente',
    shippingAddress: 'Dirección de entrega',
    purchaseOrder: 'Pedido de compra',
    void: 'Anulado',
    voidedOn: (when: string) => `Anulado el ${when}`,
    loss: 'Unidad no implantada, a cargo del cliente',
    disclaimer: 'Registro de consumo sin precios. No es una factura ni un documento de transporte.',
  },
  pt: {
    title: 'Registo de consumo',
    supplier: 'Fornecedor',
    client: 'Cliente',
    shippingAddress: 'Morada de entrega',
    purchaseOrder: 'Nota de encomenda',
    void: 'Anulado',
    voidedOn: (when) => `Anulado a ${when}`,
    loss: 'Unidade não implantada, a cargo do cliente',
    disclaimer: 'Registo de consumo sem preços. Não é uma fatura nem um documento de transporte.',
  },
});
