import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyReply } from 'fastify';
import pLimit, { type Limit } from 'p-limit';
import { accept, refuse, type Outcome, type Runtime } from '../scope';
import type { FileAnswer } from './handler';

const SHARE_OF_POOL = 0.2;
const queues = new WeakMap<Runtime, Limit>();

/** Long reads wait here without a connection, so that however many are asked for, the pool stays free for scans. */
export function inTurn<Value>(
  runtime: Runtime,
  reply: FastifyReply,
  read: () => Promise<Outcome<Value>>,
): Promise<Outcome<Value>> {
  const queue = queues.get(runtime) ?? pLimit(Math.ceil(runtime.settings.DATABASE_POOL_SIZE * SHARE_OF_POOL));
  queues.set(runtime, queue);
  return queue(() => (reply.raw.destroyed ? refuse('unavailable') : read()));
}

/**
 * Drains the answer to disk at the database's pace, so that a slow reader holds no connection, and a failure half way
 * is an error and not a short file. The file has no name, and so cannot outlive its stream or the process.
 */
export async function spool(answer: FileAnswer, reply: FastifyReply): Promise<Outcome<FileAnswer>> {
  const readerLeft = new AbortController();
  if (reply.raw.destroyed) readerLeft.abort();
  reply.raw.once('close', () => readerLeft.abort());

  const path = join(tmpdir(), `iol-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    await writeFile(file, answer.body, { signal: readerLeft.signal });
    const body = file.createReadStream({ start: 0 });
    reply.raw.once('close', () => body.destroy());
    return accept({ ...answer, body });
  } catch (error) {
    await file.close();
    if (readerLeft.signal.aborted) return refuse('unavailable');
    throw error;
  }
}
