import { Kysely, PostgresDialect, type PostgresPoolClient, type QueryCompiler } from 'kysely';
import type pg from 'pg';
import { camelCaseRows, SnakeCaseCompiler } from './letter-case';
import type { DB } from './schema.generated';

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}

// Kysely does not name its statements, and an unnamed one is planned anew each time.
const statementNames = new Map<string, string>();
const MAX_NAMED_STATEMENTS = 1000;

function named(text: string, values: unknown[]): pg.QueryConfig {
  if (!statementNames.has(text) && statementNames.size < MAX_NAMED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return { name: statementNames.get(text), text, values };
}

export function kyselyOver(run: (query: pg.QueryConfig) => Promise<pg.QueryResult>): Kysely<DB> {
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> => run(named(text, values));
  const client = { query, release() {} } as unknown as PostgresPoolClient;
  const pool = { connect: () => Promise.resolve(client), end: () => Promise.resolve() };
  return new Kysely({ dialect: new SnakeCaseDialect({ pool }), plugins: [camelCaseRows] });
}
