import { returnWords, translations, words } from '@iol/domain';
import { sql } from 'kysely';
import type { Scope } from '../../scope';
import {
  clientColumns,
  exported,
  labelColumns,
  ofClient,
  ofProduct,
  productColumns,
  type Exported,
  type Wanted,
} from './columns';

const origins = translations({
  es: { manual: 'Manual', restock: 'Reposición', implant: 'Implante', loss: 'Pérdida' },
  pt: { manual: 'Manual', restock: 'Reposição', implant: 'Implante', loss: 'Perda' },
});

const addressColumns = ['line1', 'city', 'postalCode', 'country'] as const;
const ofLine = ['line.serial', 'line.lot', 'line.expiry', 'line.stockItemId'] as const;
const headColumns = ['number', 'createdAt', ...clientColumns] as const;

export function orderRows(scope: Scope, wanted: Wanted): Exported {
  const orders = scope.db
    .selectFrom('lensOrder as o')
    .innerJoin('client', 'client.id', 'o.clientId')
    .innerJoin('product', 'product.id', 'o.productId')
    .leftJoin('product as injector', 'injector.id', 'o.injectorProductId')
    .select([...ofClient, ...ofProduct, 'injector.gtin as injectorGtin'])
    .select(['o.id', 'o.number', 'o.createdAt', 'o.status', 'o.origin', 'o.qty', 'o.deliveryDate'])
    .select(addressColumns.map((field) => sql<string | null>`o.address ->> ${sql.lit(field)}`.as(field)))
    .where(wanted('o.createdAt'))
    .orderBy('o.number');
  const delivery = ['qty', 'injectorGtin', 'deliveryDate', ...addressColumns] as const;
  return exported(scope, orders, [...headColumns, 'status', 'origin', ...productColumns, ...delivery, 'id'], {
    status: words[scope.language].orderStatus,
    origin: origins[scope.language],
  });
}

export function deliveryNoteRows(scope: Scope, wanted: Wanted): Exported {
  const lines = scope.db
    .selectFrom('deliveryNote as note')
    .innerJoin('client', 'client.id', 'note.clientId')
    .innerJoin('deliveryNoteLine as line', 'line.deliveryNoteId', 'note.id')
    .innerJoin('product', 'product.id', 'line.productId')
    .leftJoin('billedUnit', 'billedUnit.noteLineId', 'line.id')
    .leftJoin('invoice', 'invoice.id', 'billedUnit.invoiceId')
    .select([...ofClient, ...ofProduct, ...ofLine, 'invoice.issuerNumber as invoice'])
    .select(['note.id', 'note.number', 'note.createdAt', 'note.voidedAt', 'note.purchaseOrder'])
    .select(sql<string>`case when note.implant_id is null then 'loss' else 'implant' end`.as('origin'))
    // An ERP that fetches each day's notes must also learn that an older one is now void.
    .where(wanted('note.createdAt', 'note.voidedAt'))
    .orderBy('note.year')
    .orderBy('note.sequence')
    .orderBy('product.kind');
  const billing = ['voidedAt', 'invoice', 'purchaseOrder'] as const;
  const names = [...headColumns, 'origin', ...labelColumns, ...billing, 'id', 'stockItemId'] as const;
  return exported(scope, lines, names, { origin: origins[scope.language] });
}

export function returnRows(scope: Scope, wanted: Wanted): Exported {
  const lines = scope.db
    .selectFrom('returnRequest as request')
    .innerJoin('client', 'client.id', 'request.clientId')
    .innerJoin('returnLine as line', 'line.returnId', 'request.id')
    .innerJoin('product', 'product.id', 'line.productId')
    .select([...ofClient, ...ofProduct, ...ofLine, 'line.reason', 'line.outcome as status', 'line.decidedAt'])
    .select(['request.id', 'request.number', 'request.createdAt'])
    .where(wanted('request.createdAt', 'line.decidedAt'))
    .orderBy('request.number');
  const { reason, status } = returnWords[scope.language];
  const names = [...headColumns, ...labelColumns, 'reason', 'status', 'decidedAt', 'id', 'stockItemId'] as const;
  return exported(scope, lines, names, { reason, status });
}
