import { resolve } from 'node:path';
import pg from 'pg';
import { migrate } from '../../server/src/db/migrate';
import { openPool } from '../../server/src/db/pool';
import { SetupError } from '../../server/src/settings';

export const MIGRATIONS = resolve('server/migrations');

const clusterUrl = (): string => process.env.DATABASE_URL || 'postgres://localhost/postgres';

/** The address of a database of our own, beside the one that `DATABASE_URL` names. */
export function urlOfDatabase(name: string): string {
  return clusterUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export async function inCluster(statement: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const pool = openPool(clusterUrl(), { max: 1 });
  try {
    return await pool.query(statement, values);
  } catch (error) {
    const { message, code } = error as pg.DatabaseError;
    throw new SetupError(
      `Cannot use PostgreSQL at ${clusterUrl()
        .replace(/\/\/.*@/, '//')
        .replace(/\?.*/, '')}: ${message || code}\n` +
        'Start it, or set DATABASE_URL=postgres://user:password@host/database for an account with CREATEDB and CREATEROLE.',
    );
  } finally {
    await pool.end();
  }
}

export async function dropDatabase(name: string): Promise<void> {
  // `with (force)` is refused to any but a superuser while autovacuum is at work there. A plain drop stops it.
  await inCluster('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user', [
    name,
  ]);
  await inCluster(`drop database if exists ${pg.escapeIdentifier(name)}`);
}

export async function createDatabase(name: string, template = 'template0'): Promise<string> {
  const { rowCount } = await inCluster('select from pg_database where datname = $1', [name]);
  const [database, source] = [name, template].map(pg.escapeIdentifier);
  if (!rowCount) await inCluster(`create database ${database} template ${source} encoding 'UTF8'`);
  return urlOfDatabase(name);
}

export async function createMigratedDatabase(name: string): Promise<string> {
  const url = await createDatabase(name);
  await migrate(url, MIGRATIONS);
  return url;
}
