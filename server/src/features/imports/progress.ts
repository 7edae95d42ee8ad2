import type { Output } from '@iol/contract';
import { sql } from 'kysely';
import type { Answer, Given } from '../../http/handler';
import { accept, type Scope } from '../../scope';

type Progress = NonNullable<Output<'getImportProgress'>['progress']>;
export type ReportProgress = (stage: Progress['stage'], fraction: number) => Promise<void>;

/**
 * Nobody can see an import's rows before it commits, but every process can see its connection's name. So progress is
 * written there, and PostgreSQL clears it however the transaction ends.
 */
export function progressReporter({ db }: Scope, run: string | undefined): ReportProgress {
  let reported = '';
  return async (stage, fraction) => {
    const name = `import ${run} ${stage} ${Math.floor(fraction * 100)}`;
    if (!run || name === reported) return;
    reported = name;
    await sql`select set_config('application_name', ${name}, true)`.execute(db);
  };
}

export async function getImportProgress(
  { db }: Scope,
  { run }: Given<'getImportProgress'>,
): Answer<'getImportProgress'> {
  const { rows } = await sql<Progress>`
    select split_part(application_name, ' ', 3) as stage, split_part(application_name, ' ', 4)::int as percent
    from pg_stat_activity where datname = current_database() and application_name ^@ ${`import ${run} `}`.execute(db);
  return accept({ progress: rows[0] ?? null });
}
