import { userInfo } from 'node:os';
import pg from 'pg';
import type { Logger } from 'pino';

// pg reads $USER, which can be empty; psql asks the system.
pg.defaults.user ||= userInfo().username;

// Dates are read as ISO text whatever the cluster's style. JIT and parallel workers take longer to start than our queries.
export const SESSION_SETTINGS = ['datestyle=iso', 'timezone=utc', 'jit=off', 'max_parallel_workers_per_gather=0'];
// A machine that vanishes closes no connection. PostgreSQL would keep its locks, the note counter's too, for two hours.
const NOTICE_LOST_PEER = ['tcp_keepalives_idle=15', 'tcp_keepalives_interval=5', 'tcp_user_timeout=60000'];

// They are not start-up `options`, which pg drops when the URL has its own.
const onConnect = (client: pg.ClientBase): unknown =>
  client.query([...SESSION_SETTINGS, ...NOTICE_LOST_PEER].map((setting) => `set ${setting};`).join(''));

export function openPool(url: string, options: pg.PoolConfig, log?: Logger): pg.Pool {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 8000, onConnect, ...options });
  // An 'error' event with no listener ends the process, and a lost connection must not.
  pool.on('error', (err) => log?.warn({ err }, 'lost an idle database connection'));
  pool.on('connect', (client) => client.on('error', (err) => log?.warn({ err }, 'lost a database connection')));
  return pool;
}
