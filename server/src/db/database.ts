import type { Kysely } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import { kyselyOver } from './dialect';
import { openPool } from './pool';
import type { DB } from './schema.generated';
import { getTypeParser } from './type-parsers';

export type Db = Kysely<DB>;

type Work<Result> = (db: Db) => Promise<Result>;

/** A transaction's statements run in the order that they were started, so `Promise.all` saves their round trips. */
export interface Database {
  /** Runs each statement on its own, as the database's owner. */
  db: Db;
  /** Commits unless `work` throws or `shouldCommit` says no. */
  transact<Result>(work: Work<Result>, shouldCommit?: (result: Result) => boolean): Promise<Result>;
  /** Keeps nothing, and so answers without waiting for the transaction's end. */
  read<Result>(work: Work<Result>): Promise<Result>;
  close(): Promise<void>;
}

const DEADLOCK = '40P01';
const ALREADY_FAILED = '25P02';
const MAX_ATTEMPTS = 3;

/** Statements that are started together leave in one packet: each write to the socket costs about as much as a look-up. */
function send(client: pg.PoolClient, statement: string | pg.QueryConfig): Promise<pg.QueryResult> {
  const { stream } = client.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());
  return client.query(statement);
}

async function begin<Result>(client: pg.PoolClient, work: Work<Result>): Promise<Result> {
  let open = true;
  let cause: pg.DatabaseError | undefined;
  // Statements sent behind a failed one fail too, and any of them may be heard first.
  function throwCause(error: pg.DatabaseError): never {
    if (error.code !== ALREADY_FAILED) cause = error;
    throw cause ?? error;
  }
  // A statement that came late would run outside the transaction, with the owner's rights.
  const db = kyselyOver((statement) =>
    open ? send(client, statement).catch(throwCause) : Promise.reject(new Error('The transaction is over')),
  );
  const [, result] = await Promise.all([send(client, 'begin'), work(db)]).finally(() => (open = false));
  return result;
}

export function openDatabase(url: string, size: number, log: Logger): Database {
  const pool = openPool(url, { max: size, pipeline: true, types: { getTypeParser } }, log);

  async function attempt<Result>(work: Work<Result>, shouldCommit: (result: Result) => boolean): Promise<Result> {
    const client = await pool.connect();
    let broken = false;
    try {
      const result = await begin(client, work);
      const ending = shouldCommit(result) ? 'COMMIT' : 'ROLLBACK';
      // PostgreSQL answers a commit with ROLLBACK when a statement's error was swallowed.
      if ((await send(client, ending)).command !== ending) throw new Error('The transaction had already failed');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  const transact: Database['transact'] = async (work, shouldCommit = () => true) => {
    for (let attempts = 1; ; attempts++) {
      try {
        return await attempt(work, shouldCommit);
      } catch (error) {
        if (attempts === MAX_ATTEMPTS || (error as pg.DatabaseError).code !== DEADLOCK) throw error;
      }
    }
  };

  return {
    db: kyselyOver((statement) => pool.query(statement)),
    transact,
    read: (work) =>
      new Promise(
        (answer, fail) =>
          void transact(
            (db) => work(db).then(answer),
            () => false,
          ).catch(fail),
      ),
    close: () => pool.end(),
  };
}
