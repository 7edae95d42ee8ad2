import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { dropDatabase, inCluster, MIGRATIONS } from '../database/cluster';

/** Where a demo's data is kept between runs. */
export interface DemoStore {
  database: string;
  filesDir: string;
  /** False when it is empty, when filling it was interrupted, and when the migrations have changed since. */
  isFilled(): Promise<boolean>;
  markFilled(): Promise<unknown>;
  erase(): Promise<unknown>;
}

const hashOf = (text: string): string => createHash('sha256').update(text).digest('hex').slice(0, 8);

export function demoStore(name: string): DemoStore {
  // One database for each checkout, as its files are.
  const database = `iol_${name}_${hashOf(process.cwd())}`;
  const filesDir = `.cache/${name}-files`;
  const migrations = readdirSync(MIGRATIONS).map((file) => readFileSync(join(MIGRATIONS, file), 'utf8'));
  const mark = hashOf(migrations.join());
  const isMarked = `select from pg_database where datname = $1 and shobj_description(oid, 'pg_database') = $2`;
  return {
    database,
    filesDir,
    isFilled: async () => (await inCluster(isMarked, [database, mark])).rowCount === 1,
    markFilled: () => inCluster(`comment on database ${database} is '${mark}'`),
    erase: () => Promise.all([dropDatabase(database), rm(filesDir, { recursive: true, force: true })]),
  };
}
