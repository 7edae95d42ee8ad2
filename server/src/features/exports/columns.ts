import { importHeadings, words, type Translations } from '@iol/domain';
import type { Compilable, OperationNodeSource, RawBuilder } from 'kysely';
import { readInBatches } from '../../db/cursor';
import type { Scope } from '../../scope';
import type { Column, Value } from '../../spreadsheets';

const { client, warehouse, gtin, kind, model, serial, lot, status, number } = importHeadings;

const columns = {
  ...{ client, warehouse, gtin, kind, model, serial, lot, status, number },
  dioptre: { ...importHeadings.dioptre, type: 'power' },
  cylinder: { ...importHeadings.cylinder, type: 'power' },
  expiry: { ...importHeadings.expiry, type: 'day' },
  qty: { ...importHeadings.qty, type: 'number' },
  line1: importHeadings.line1,
  city: importHeadings.city,
  postalCode: importHeadings.postalCode,
  country: importHeadings.country,
  id: { es: 'Identificador', pt: 'Identificador' },
  stockItemId: { es: 'Identificador de la unidad', pt: 'Identificador da unidade' },
  clientName: { es: 'Nombre del cliente', pt: 'Nome do cliente' },
  origin: { es: 'Origen', pt: 'Origem' },
  injectorGtin: { es: 'GTIN del inyector', pt: 'GTIN do injetor' },
  deliveryDate: { es: 'Fecha de entrega', pt: 'Data de entrega', type: 'day' },
  invoice: { es: 'Factura', pt: 'Fatura' },
  purchaseOrder: { es: 'Pedido de compra', pt: 'Nota de encomenda' },
  warning: { es: 'Aviso', pt: 'Aviso' },
  reason: { es: 'Motivo', pt: 'Motivo' },
  type: { es: 'Movimiento', pt: 'Movimento' },
  fromStatus: { es: 'Estado anterior', pt: 'Estado anterior' },
  toStatus: { es: 'Estado nuevo', pt: 'Novo estado' },
  fromWarehouse: { es: 'Almacén de origen', pt: 'Armazém de origem' },
  toWarehouse: { es: 'Almacén de destino', pt: 'Armazém de destino' },
  actor: { es: 'Autor', pt: 'Autor' },
  note: { es: 'Comentario', pt: 'Comentário' },
  at: { es: 'Fecha', pt: 'Data', type: 'instant' },
  createdAt: { es: 'Fecha', pt: 'Data', type: 'instant' },
  updatedAt: { es: 'Último cambio', pt: 'Última alteração', type: 'instant' },
  voidedAt: { es: 'Fecha de anulación', pt: 'Data de anulação', type: 'instant' },
  decidedAt: { es: 'Fecha de la decisión', pt: 'Data da decisão', type: 'instant' },
} satisfies Record<string, Heading>;

type Heading = Translations<string> & Pick<Column, 'type'>;

export const ofClient = ['client.code as client', 'client.name as clientName'] as const;
export const ofProduct = [
  'product.gtin',
  'product.kind',
  'product.model',
  'product.dioptre',
  'product.cylinder',
] as const;

export const clientColumns = ['client', 'clientName'] as const;
export const productColumns = ['gtin', 'kind', 'model', 'dioptre', 'cylinder'] as const;
export const labelColumns = [...productColumns, 'serial', 'lot', 'expiry'] as const;

/** The caller's filter, for a query that joins `client`. A row is wanted when any of these dates is in the period. */
export type Wanted = (...dateColumns: string[]) => RawBuilder<boolean>;

export interface Exported {
  columns: Column[];
  batches: AsyncIterable<Record<string, Value>[]>;
}

/** ERPs rely on these names and their order, so a new column goes last. */
export function exported<Row extends Record<string, Value>>(
  { db, language }: Scope,
  query: Compilable<Row> & OperationNodeSource,
  names: readonly (keyof NoInfer<Row> & keyof typeof columns)[],
  wordsOf: Partial<Record<keyof typeof columns, Record<string, string>>>,
): Exported {
  const allWords = { kind: words[language].productKind, ...wordsOf };
  return {
    columns: names.map((name) => {
      const column: Heading = columns[name];
      return { name, heading: column[language], type: column.type, words: allWords[name] };
    }),
    batches: readInBatches(db, query),
  };
}
