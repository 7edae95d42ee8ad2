import { translations } from '@iol/domain';

export const strings = translations({
  es: {
    title: 'Albarán de consumo',
    recorded: 'Implante registrado',
    scannedBy: 'Escaneado por',
    overrideReason: 'Motivo indicado',
    restock: 'Reposición',
    dueOn: (day: string) => `Entrega prevista el ${day}`,
    waitsForAddress: 'A la espera de una dirección de entrega',
    supplier: 'Proveedor',
    client: 'Cliente',
    shippingAddress: 'Dirección de entrega',
    disclaimer: 'Registro de consumo sin precios. No es una factura ni un documento de transporte.',
  },
  pt: {
    title: 'Registo de consumo',
    recorded: 'Implante registado',
    scannedBy: 'Lido por',
    overrideReason: 'Motivo indicado',
    restock: 'Reposição',
    dueOn: (day) => `Entrega prevista a ${day}`,
    waitsForAddress: 'A aguardar uma morada de entrega',
    supplier: 'Fornecedor',
    client: 'Cliente',
    shippingAddress: 'Morada de entrega',
    disclaimer: 'Registo de consumo sem preços. Não é uma fatura nem um documento de transporte.',
  },
});
