import { EventEmitter, once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { millisecondsInDay } from 'date-fns/constants';
import { Logger, parseCronItems, run, type RunnerOptions, type TaskList, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import { openPool } from '../db/pool';
import type { Mail } from '../ports';
import type { Runtime } from '../scope';
import { SEND_MAIL } from './queue';

export interface ScheduledJob {
  /** In UTC. Of several processes, one runs it. A run missed in the last day is made up for. */
  cron: string;
  run(runtime: Runtime): Promise<void>;
}

const RESTART_MS = 1000;
const SWEEP_MS = 30_000;

function optionsFor(runtime: Runtime, scheduled: Record<string, ScheduledJob>): RunnerOptions {
  const { log, mail, monitor } = runtime.ports;
  const taskList: TaskList = { [SEND_MAIL]: (payload) => mail.send(payload as Mail) };
  for (const [name, job] of Object.entries(scheduled)) taskList[name] = () => job.run(runtime);

  const events: WorkerEvents = new EventEmitter();
  events.on('job:error', ({ job, error }) => {
    // A mail server that is away is no surprise until the last try.
    if (job.task_identifier !== SEND_MAIL || job.attempts >= job.max_attempts) monitor.report(error);
  });

  const options = { backfillPeriod: millisecondsInDay };
  return {
    taskList,
    events,
    parsedCronItems: parseCronItems(
      Object.entries(scheduled).map(([task, { cron }]) => ({ task, match: cron, options })),
    ),
    concurrency: 2,
    noHandleSignals: true,
    // Unbatched, a failure to mark a job done is an unhandled rejection. Batched, it only stops the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => log[String(level) === 'error' ? 'error' : 'debug'](message)),
  };
}

/** No mail takes this long, so its sender was killed or cut off. The library would leave it for four hours. */
const freeAbandonedMails = (pool: pg.Pool): Promise<unknown> =>
  pool.query(
    `select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs
     where task_identifier = $1 and locked_at < now() - interval '2 minutes'`,
    [SEND_MAIL],
  );

/** Works the queue, through any outage of the database, until the function it returns is called. */
export function runJobs(runtime: Runtime, scheduled: Record<string, ScheduledJob>): () => Promise<void> {
  const { log } = runtime.ports;
  const pgPool = openPool(runtime.settings.DATABASE_URL, { max: 3 }, log);
  const sweep = (): void =>
    void freeAbandonedMails(pgPool).catch((err: unknown) => log.warn({ err }, 'cannot free mails'));
  const sweeping = setInterval(sweep, SWEEP_MS);
  const ending = new AbortController();
  const { signal } = ending;

  async function runUntilStopped(): Promise<void> {
    const runner = await run({ ...optionsFor(runtime, scheduled), pgPool });
    sweep();
    // It refuses when it is already stopping by itself.
    const stop = (): void => void runner.stop().catch(() => undefined);
    signal.onabort = stop;
    if (signal.aborted) stop();
    // After several failed batches the runner takes no more jobs, yet its promise may never settle.
    await Promise.race([runner.promise, once(runner.events, 'pool:fatalError').then(stop)]);
  }

  async function keepRunning(): Promise<void> {
    while (!signal.aborted) {
      await runUntilStopped().catch((err: unknown) => log.error({ err }, 'the job queue cannot start'));
      await pause(RESTART_MS, null, { signal }).catch(() => undefined);
    }
  }

  const running = keepRunning();
  return async () => {
    clearInterval(sweeping);
    ending.abort();
    await running;
    await pgPool.end();
  };
}
