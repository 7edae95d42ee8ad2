import { createHash } from 'node:crypto';
import { sql, type Compilable, type OperationNodeSource } from 'kysely';
import type { Db } from './database';

// Small enough that working through one batch keeps other requests waiting for about a millisecond.
const BATCH_ROWS = 100;

/** Reads a query of any length from one snapshot, inside a transaction. No batch is empty. */
export async function* readInBatches<Row>(db: Db, query: Compilable<Row> & OperationNodeSource): AsyncGenerator<Row[]> {
  // A prepared `fetch` remembers its columns, so each query has a cursor name of its own.
  const cursor = sql.raw(`rows_${createHash('sha256').update(query.compile().sql).digest('hex').slice(0, 16)}`);
  // Without this, PostgreSQL plans for a reader who stops early.
  await sql`set local cursor_tuple_fraction = 1`.execute(db);
  await sql`declare ${cursor} no scroll cursor for ${query}`.execute(db);

  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(BATCH_ROWS)} from ${cursor}`.execute(db);
    if (rows.length > 0) yield rows;
    if (rows.length < BATCH_ROWS) return;
  }
}
