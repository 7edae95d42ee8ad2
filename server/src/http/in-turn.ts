import { isForSupplier, isWrite, type Route } from '@iol/contract';
import type { FastifyReply } from 'fastify';
import pLimit, { type Limit } from 'p-limit';
import { refuse, type Outcome, type Runtime } from '../scope';

// The supplier's writes are short, but may wait for an import's locks.
const sharesOfPool = { longReads: 0.2, uploads: 0.2, supplierWrites: 0.3 };
type Lane = keyof typeof sharesOfPool;

function laneOf(route: Route): Lane | null {
  if (route.longRead) return 'longReads';
  if (route.upload) return 'uploads';
  return isForSupplier(route.access) && isWrite(route) ? 'supplierWrites' : null;
}

const queues = new WeakMap<Runtime, Partial<Record<Lane, Limit>>>();

/** Slow work waits here without a connection, so that however much is asked for, some of the pool stays free for scans. */
export function inTurn<Value>(
  runtime: Runtime,
  route: Route,
  reply: FastifyReply,
  work: () => Promise<Outcome<Value>>,
): Promise<Outcome<Value>> {
  const lane = laneOf(route);
  if (!lane) return work();
  const lanes = queues.get(runtime) ?? {};
  queues.set(runtime, lanes);
  lanes[lane] ??= pLimit(Math.ceil(runtime.settings.DATABASE_POOL_SIZE * sharesOfPool[lane]));
  return lanes[lane](() => (reply.raw.destroyed ? refuse('unavailable') : work()));
}
