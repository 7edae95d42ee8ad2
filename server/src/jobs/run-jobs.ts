import { Logger, parseCronItems, run, type TaskList } from 'graphile-worker';
import { openPool } from '../db/pool';
import type { Mail } from '../ports';
import type { Runtime } from '../scope';
import { SEND_MAIL } from './queue';

export interface ScheduledJob {
  /** In UTC. Of several processes, one runs it. */
  cron: string;
  run(runtime: Runtime): Promise<void>;
}

/** Works the queue until the function it returns is called. */
export async function runJobs(runtime: Runtime, scheduled: Record<string, ScheduledJob>): Promise<() => Promise<void>> {
  const { log, mail, monitor } = runtime.ports;
  const taskList: TaskList = { [SEND_MAIL]: (payload) => mail.send(payload as Mail) };
  for (const [name, job] of Object.entries(scheduled)) taskList[name] = () => job.run(runtime);

  const pgPool = openPool(runtime.settings.DATABASE_URL, { max: 3 }, log);
  const runner = await run({
    pgPool,
    taskList,
    parsedCronItems: parseCronItems(Object.entries(scheduled).map(([task, { cron }]) => ({ task, match: cron }))),
    concurrency: 2,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => log[String(level) === 'error' ? 'error' : 'debug'](message)),
  });
  runner.events.on('job:error', ({ job, error }) => {
    // A mail server that is away is no surprise until the last try.
    if (job.task_identifier !== SEND_MAIL || job.attempts >= job.max_attempts) monitor.report(error);
  });

  return async () => {
    await runner.stop();
    // The runner does not await marking its last jobs done, and an ending pool strands those still in line.
    await pgPool.query('select').catch(() => undefined);
    await pgPool.end();
  };
}
