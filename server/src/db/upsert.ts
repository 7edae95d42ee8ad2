import { sql } from 'kysely';
import type { Db } from './database';
import { inBatches } from './in-batches';
import type { DB } from './schema.generated';

const columnOf = (field: string): string => field.replace(/[A-Z]/g, '_$&').toLowerCase();

/** Inserts or overwrites any number of like records in one statement. */
export async function upsert<Value extends object>(
  db: Db,
  table: keyof DB,
  key: (keyof Value & string)[],
  records: Value[],
): Promise<void> {
  if (!records[0]) return;
  const fields = Object.keys(records[0]) as typeof key;
  const columns = sql.join(fields.map((field) => sql.ref(field)));
  const overwrites = fields
    .filter((field) => !key.includes(field))
    .map((field) => sql`${sql.ref(field)} = excluded.${sql.ref(field)}`);
  for await (const batch of inBatches(records)) {
    const rows = batch.map((record) => Object.fromEntries(fields.map((field) => [columnOf(field), record[field]])));
    await sql`
      insert into ${sql.table(table)} (${columns})
      select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})
      on conflict (${sql.join(key.map((field) => sql.ref(field)))}) do update set ${sql.join(overwrites)}
    `.execute(db);
  }
}
