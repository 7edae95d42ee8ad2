import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyReply } from 'fastify';
import { accept, refuse, type Outcome } from '../scope';
import type { FileAnswer } from './handler';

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
