import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { openPool } from './pool';
import type { DB } from './schema.generated';

export type Db = Kysely<DB>;

export interface Database {
  /** Runs each statement on its own, as the database's owner. */
  db: Db;
  /** Commits unless `work` throws or `shouldCommit` says no. */
  transact<Result>(work: (db: Db) => Promise<Result>, shouldCommit?: (result: Result) => boolean): Promise<Result>;
  close(): Promise<void>;
}

const plugins = [new CamelCasePlugin()];

// Kysely does not name its statements, and an unnamed one is planned anew each time.
const statementNames = new Map<string, string>();
const MAX_NAMED_STATEMENTS = 1000;

function named(text: string, values: unknown[]): pg.QueryConfig {
  if (!statementNames.has(text) && statementNames.size < MAX_NAMED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return { name: statementNames.get(text), text, values };
}

function kyselyOver(run: (query: pg.QueryConfig) => Promise<pg.QueryResult>): Db {
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> => run(named(text, values));
  const client = { query, release() {} } as unknown as PostgresPoolClient;
  const pool = { connect: () => Promise.resolve(client), end: () => Promise.resolve() };
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins });
}

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 3;

export function openDatabase(url: string, size: number, log: Logger): Database {
  const pool = openPool(url, { max: size, pipeline: true, types: { getTypeParser } }, log);

  async function attempt<Result>(
    work: (db: Db) => Promise<Result>,
    shouldCommit: (result: Result) => boolean,
  ): Promise<Result> {
    const client = await pool.connect();
    let open = true;
    let broken = false;
    // A statement that came late would run outside the transaction, with the owner's rights.
    const db = kyselyOver((query) =>
      open ? client.query(query) : Promise.reject(new Error('The transaction is over')),
    );
    try {
      const [, result] = await Promise.all([client.query('begin'), work(db)]).finally(() => (open = false));
      const ending = shouldCommit(result) ? 'COMMIT' : 'ROLLBACK';
      // PostgreSQL answers a commit with ROLLBACK when a statement's error was swallowed.
      if ((await client.query(ending)).command !== ending) throw new Error('The transaction had already failed');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    db: kyselyOver((query) => pool.query(query)),
    async transact(work, shouldCommit = () => true) {
      for (let attempts = 1; ; attempts++) {
        try {
          return await attempt(work, shouldCommit);
        } catch (error) {
          if (attempts === MAX_ATTEMPTS || (error as pg.DatabaseError).code !== DEADLOCK) throw error;
        }
      }
    },
    close: () => pool.end(),
  };
}

// pg would turn a date into a local `Date`. Days and instants stay the strings that the API sends.
const getTypeParser: typeof pg.types.getTypeParser = (type, format) => {
  if (type === pg.types.builtins.DATE) return String;
  if (type === pg.types.builtins.TIMESTAMPTZ) return (text: string) => new Date(text).toISOString();
  return pg.types.getTypeParser(type, format) as unknown;
};
