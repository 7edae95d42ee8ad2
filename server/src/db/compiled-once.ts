import type { CompiledQuery } from 'kysely';
import type { Db } from './database';

/**
 * For the queries that a nurse waits on, which take longer to build than to run.
 * `build` is called once, with a symbol in place of each value, so it may only pass the values on, and every call
 * must name the same values.
 */
export function compiledOnce<Values extends Record<string, unknown>, Row>(
  build: (db: Db, values: Values) => { compile(db: Db): CompiledQuery<Row> },
): (db: Db, values: Values) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    query ??= build(db, Object.fromEntries(Object.keys(values).map((name) => [name, Symbol(name)])) as Values).compile(
      db,
    );
    const parameters = query.parameters.map((each) =>
      typeof each === 'symbol' ? values[each.description ?? ''] : each,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
