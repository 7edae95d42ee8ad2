import { randomUUID } from 'node:crypto';
import { qtyOfLine, type StockLine } from '@iol/domain';
import { sql } from 'kysely';
import { inBatches } from '../../../db/in-batches';
import type { Scope } from '../../../scope';
import { keyOf } from './key-of';

/** A client's warehouse by its name, or shipment by its document. */
interface Named {
  id: string;
  clientId: string;
  name: string;
  units: number;
}

interface Found {
  idOf: (line: StockLine) => string;
  created: Named[];
}

// People spell one warehouse in several cases. A document is the ERP's own reference.
const kinds = {
  warehouse: { column: 'name', field: 'warehouse', fold: (name: string) => name.toLowerCase() },
  shipment: { column: 'document', field: 'document', fold: (name: string) => name },
} as const;

/** The warehouses or shipments that the lines name, made where they are new. */
export async function findOrCreate({ db, now }: Scope, table: keyof typeof kinds, lines: StockLine[]): Promise<Found> {
  const { column, field, fold } = kinds[table];
  const named = new Map<string, Named>();
  function of(line: StockLine): Named {
    const name = line[field] ?? '';
    const key = keyOf(line.clientId, fold(name));
    const row = named.get(key) ?? { id: randomUUID(), clientId: line.clientId, name, units: 0 };
    named.set(key, row);
    return row;
  }
  for await (const batch of inBatches(lines)) for (const line of batch) of(line).units += qtyOfLine(line);

  const missing = new Set(named.values());
  const values = (part: keyof Named): unknown[] => [...missing].map((row) => row[part]);
  const { rows } = await sql<Omit<Named, 'units'>>`
    select id, client_id, ${sql.ref(column)} as name from ${sql.table(table)}
    where ${
      table === 'warehouse'
        ? sql`client_id = any(${values('clientId')})`
        : sql`(client_id, document) in (select * from unnest(${values('clientId')}::uuid[], ${values('name')}::text[]))`
    }`.execute(db);
  for (const stored of rows) {
    const row = named.get(keyOf(stored.clientId, fold(stored.name)));
    if (row && (missing.delete(row) || row.name === stored.name)) row.id = stored.id;
  }

  const given = sql`unnest(${values('id')}::uuid[], ${values('clientId')}::uuid[], ${values('name')}::text[])`;
  const insert = {
    warehouse: sql`insert into warehouse (id, client_id, name) select * from ${given}`,
    shipment: sql`insert into shipment (id, client_id, document, shipped_at) select *, ${now} from ${given}`,
  };
  await insert[table].execute(db);
  return { idOf: (line) => of(line).id, created: [...missing] };
}
