import { userInfo } from 'node:os';
import pg from 'pg';
import type { Logger } from 'pino';

// pg reads $USER, which can be empty; psql asks the system.
pg.defaults.user ||= userInfo().username;

// Compiling a query with JIT takes longer than running any of ours.
export const CONNECTION_OPTIONS = '-c jit=off';

export function openPool(url: string, options: pg.PoolConfig, log?: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 8000,
    options: CONNECTION_OPTIONS,
    ...options,
  });
  // An 'error' event with no listener ends the process, and a lost connection must not.
  pool.on('error', (err) => log?.warn({ err }, 'lost an idle database connection'));
  pool.on('connect', (client) => client.on('error', (err) => log?.warn({ err }, 'lost a database connection')));
  return pool;
}
