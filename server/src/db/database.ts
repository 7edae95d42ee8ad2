import type { Kysely } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import { kyselyOver } from './dialect';
import { openPool } from './pool';
import type { DB } from './schema.generated';
import { sendingTo, type Send } from './statement';
import { getTypeParser } from './type-parsers';

export type Db = Kysely<DB>;

type Work<Result> = (db: Db, send: Send) => Promise<Result>;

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
function gatherWrites({ connection: { stream } }: pg.PoolClient): void {
  if (stream.writableCorked) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

async function runTransaction<Result>(
  client: pg.PoolClient,
  work: Work<Result>,
  shouldCommit: (result: Result) => boolean,
): Promise<Result> {
  let cause: pg.DatabaseError | undefined;
  // Statements sent behind a failed one fail too, and any of them may be heard first.
  function throwCause(error: pg.DatabaseError): never {
    if (error.code !== ALREADY_FAILED) cause = error;
    throw cause ?? error;
  }
  const send: Send = (text, values) => {
    gatherWrites(client);
    return sendingTo(client)<never>(text, values).catch(throwCause);
  };

  let open = true;
  // A statement that came late would run outside the transaction, with the owner's rights.
  const sendWhileOpen: Send = (text, values) =>
    open ? send(text, values) : Promise.reject(new Error('The transaction is over'));
  const working = Promise.all([send('BEGIN'), work(kyselyOver(sendWhileOpen), sendWhileOpen)]);
  const [, result] = await working.finally(() => (open = false));

  const ending = shouldCommit(result) ? 'COMMIT' : 'ROLLBACK';
  // PostgreSQL answers a commit with ROLLBACK when a statement that nobody waited for has failed.
  if ((await send(ending)).command !== ending) throw cause ?? new Error('The transaction had already failed');
  return result;
}

export function openDatabase(url: string, size: number, log: Logger): Database {
  const pool = openPool(url, { max: size, pipeline: true, types: { getTypeParser } }, log);

  async function attempt<Result>(work: Work<Result>, shouldCommit: (result: Result) => boolean): Promise<Result> {
    const client = await pool.connect();
    let broken = false;
    try {
      return await runTransaction(client, work, shouldCommit);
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
    db: kyselyOver(sendingTo(pool)),
    transact,
    read: (work) =>
      new Promise(
        (answer, fail) =>
          void transact(
            (db, send) => work(db, send).then(answer),
            () => false,
          ).catch(fail),
      ),
    close: () => pool.end(),
  };
}
