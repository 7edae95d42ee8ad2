import type { Translations } from './language';

export const exportKinds = ['stock', 'orders', 'delivery-notes', 'returns', 'stock-events'] as const;
export type ExportKind = (typeof exportKinds)[number];

export const exportKindWords: Translations<Record<ExportKind, string>> = {
  es: {
    stock: 'Existencias',
    orders: 'Pedidos',
    'delivery-notes': 'Albaranes de consumo',
    returns: 'Devoluciones',
    'stock-events': 'Movimientos de stock',
  },
  pt: {
    stock: 'Stock',
    orders: 'Encomendas',
    'delivery-notes': 'Registos de consumo',
    returns: 'Devoluções',
    'stock-events': 'Movimentos de stock',
  },
};
