import { stockRow, type StockRow } from '@iol/contract';
import type { StockEntryKind } from '@iol/domain';
import { refuseRows } from '../../../db/batch';
import type { Scope } from '../../../scope';
import { enterStock } from '../../shipping';
import { readDay } from '../cells/days';
import { readWhole } from '../cells/numbers';
import { readCode, readGtin, readText } from '../cells/text';
import { cellFaults, Unreadable } from '../faults';
import type { Cell } from '../table/table';
import { readClientCodes } from './client-codes';
import type { Importer } from './importer';

export async function stockImporter(scope: Scope, kind: StockEntryKind): Promise<Importer<StockRow>> {
  const clients = await readClientCodes(scope);
  const products = await scope.db.selectFrom('product').select(['id', 'gtin']).execute();
  const byGtin = new Map<Cell, (typeof products)[number]>(products.map((product) => [product.gtin, product]));

  function findProduct(cell: Cell): { id: string; gtin: string } {
    const product = byGtin.get(cell) ?? byGtin.get(readGtin(cell));
    if (!product) throw new Unreadable(cellFaults.unknownProduct);
    return product;
  }

  return {
    kind,
    readers: {
      client: clients.readKnown,
      warehouse: readText,
      gtin: (cell) => findProduct(cell).gtin,
      serial: readCode,
      lot: readCode,
      expiry: readDay,
      qty: readWhole,
      document: readCode,
      order: readWhole,
    },
    shape: stockRow,
    async store(rows, onProgress) {
      const lines = rows.map(({ client, warehouse, gtin, serial, lot, expiry, qty, document, order }) => {
        return {
          clientId: clients.idOf(client),
          productId: findProduct(gtin).id,
          warehouse,
          serial,
          lot,
          expiry,
          qty,
          document,
          order,
        };
      });
      const entry = await enterStock(scope, kind, lines, onProgress);
      if (entry.ok) return entry;
      return refuseRows(entry.refusals.map(({ index, column, message }) => ({ index, field: column, message })));
    },
  };
}
