import { translations } from '../language';
import { describeProduct, type Optics } from '../product';

export const shippingWords = translations({
  es: {
    shipment: (document: string) => `Envío ${document}`,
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
    shipment: (document) => `Envio ${document}`,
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

/** An unexpected box may be of a product that is not in the catalogue. */
export const nameBoxProduct = ({ product, gtin }: { product: Optics | null; gtin: string }): string =>
  product ? describeProduct(product) : `GTIN ${gtin}`;
