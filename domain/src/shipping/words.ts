import { counted, translations, type Language } from '../language';
import { describeProduct, type Optics } from '../product';
import type { BoxIdentity } from './receipt';

export const shippingWords = translations({
  es: {
    units: (count: number) => counted(count, 'unidad', 'unidades'),
    shipment: (document: string) => `Envío ${document}`,
    serial: 'Serie',
    lot: 'Lote',
    status: { in_transit: 'En camino', received: 'Entregado', cancelled: 'Cancelado' },
    outcome: {
      in_transit: 'En camino',
      received: 'Recibida',
      damaged: 'Dañada',
      missing: 'No ha llegado',
      cancelled: 'Cancelada',
      unexpected: 'No esperada',
    },
    labelFault: {
      unreadable: 'No es un código GS1 válido',
      incomplete: 'El código debe tener GTIN, caducidad y serie o lote. Escanee el DataMatrix.',
      ambiguous:
        'El código admite varias lecturas. Configure el lector para que envíe el separador GS, o escríbalo con paréntesis: (01)…(17)…(21)…',
      unknown_product: 'Este GTIN no está en el catálogo',
      already_entered: 'Ya está en este cliente, o ya se envió con este documento',
    },
  },
  pt: {
    units: (count) => counted(count, 'unidade', 'unidades'),
    shipment: (document) => `Envio ${document}`,
    serial: 'Série',
    lot: 'Lote',
    status: { in_transit: 'A caminho', received: 'Entregue', cancelled: 'Cancelado' },
    outcome: {
      in_transit: 'A caminho',
      received: 'Recebida',
      damaged: 'Danificada',
      missing: 'Não chegou',
      cancelled: 'Cancelada',
      unexpected: 'Não esperada',
    },
    labelFault: {
      unreadable: 'Não é um código GS1 válido',
      incomplete: 'O código deve ter GTIN, validade e série ou lote. Leia o DataMatrix.',
      ambiguous:
        'O código admite várias leituras. Configure o leitor para enviar o separador GS, ou escreva-o com parênteses: (01)…(17)…(21)…',
      unknown_product: 'Este GTIN não consta do catálogo',
      already_entered: 'Já está neste cliente, ou já foi enviada com este documento',
    },
  },
});

/** "Serie SN7K2", or "Lote L2301" */
export const nameBox = ({ serial, lot }: Omit<BoxIdentity, 'gtin'>, language: Language): string =>
  serial ? `${shippingWords[language].serial} ${serial}` : `${shippingWords[language].lot} ${lot ?? ''}`;

/** An unexpected box may be of a product that is not in the catalogue. */
export const nameBoxProduct = ({ product, gtin }: { product: Optics | null; gtin: string }): string =>
  product ? describeProduct(product) : `GTIN ${gtin}`;
