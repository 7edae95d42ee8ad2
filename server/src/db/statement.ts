import type pg from 'pg';
import { camelCase } from './letter-case';

/** Sends SQL to PostgreSQL at once. Kysely takes a few turns of the event loop to do so. */
export type Send = <Row extends object>(text: string, values?: unknown[]) => Promise<pg.QueryResult<Row>>;

// Kysely does not name its statements, and an unnamed one is planned anew each time.
const names = new Map<string, string>();
const MAX_NAMED_STATEMENTS = 1000;

/** Put it anywhere in a statement whose best index depends on its values, so that no plan is kept for the next ones. */
export const PLAN_ANEW = '/* plan anew */';

function nameOf(text: string): string | undefined {
  if (!names.has(text) && names.size < MAX_NAMED_STATEMENTS && !text.includes(PLAN_ANEW))
    names.set(text, `s${names.size}`);
  return names.get(text);
}

function withCamelCaseRows(result: pg.QueryResult): pg.QueryResult {
  const columns = result.fields.map(({ name }) => camelCase(name));
  result.rows = result.rows.map((values: unknown[]) => {
    const row: Record<string, unknown> = {};
    columns.forEach((column, place) => (row[column] = values[place]));
    return row;
  });
  return result;
}

export const sendingTo =
  (connection: pg.Pool | pg.ClientBase): Send =>
  (text, values) =>
    connection.query({ name: nameOf(text), text, values, rowMode: 'array' }).then(withCamelCaseRows);
