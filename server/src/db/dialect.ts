import { Kysely, PostgresDialect, type PostgresPoolClient, type QueryCompiler } from 'kysely';
import { SnakeCaseCompiler } from './letter-case';
import type { DB } from './schema.generated';
import type { Send } from './statement';

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}

export function kyselyOver(query: Send): Kysely<DB> {
  const client = { query, release() {} } as unknown as PostgresPoolClient;
  const pool = { connect: () => Promise.resolve(client), end: () => Promise.resolve() };
  return new Kysely({ dialect: new SnakeCaseDialect({ pool }) });
}
