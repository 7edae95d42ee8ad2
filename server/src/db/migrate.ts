import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import type pg from 'pg';
import { SetupError } from '../settings';
import { openPool } from './pool';
import { closeToOtherAccounts, ensureRoles } from './roles';

async function readMigrations(directory: string): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const name of (await readdir(directory)).filter((file) => file.endsWith('.sql'))) {
    const script = await readFile(join(directory, name), 'utf8');
    migrations[name] = { up: async (db) => void (await sql.raw(script).execute(db)) };
  }
  return migrations;
}

async function requireUtf8(client: pg.ClientBase): Promise<void> {
  const { rows } = await client.query<{ name: string }>(`select current_setting('server_encoding') as name`);
  if (rows[0]?.name === 'UTF8') return;
  throw new SetupError(
    `The database's encoding is ${rows[0]?.name}. Create it with: createdb --template template0 --encoding UTF8`,
  );
}

export async function migrate(url: string, directory: string): Promise<void> {
  const pool = openPool(url, { max: 3 });
  const turn = await pool.connect().catch((error: Error & { code?: string }) => {
    throw new SetupError(`Cannot open the database at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await requireUtf8(turn);
    // Several processes may start at once. The lock ends with the connection.
    await turn.query(`select pg_advisory_lock(hashtext('iol.migrate'))`);
    await ensureRoles(pool);
    await closeToOtherAccounts(turn);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });

    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const provider = { getMigrations: () => readMigrations(directory) };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw new Error(`A migration failed: ${(error as Error).message}`, { cause: error });
  } finally {
    turn.release();
    await pool.end();
  }
}
