import { rm } from 'node:fs/promises';
import { dropDatabase, inCluster } from '../../dev/database/cluster';

/** Removes the run's folder and template, and any copy of it that a failed test file left behind. */
export default async function clearUp() {
  const { rows } = await inCluster(`select datname from pg_database where starts_with(datname || '_', $1)`, [
    `${process.env.TEST_TEMPLATE}_`,
  ]);
  for (const { datname } of rows) await dropDatabase(datname);
  await rm(process.env.TEST_FOLDER, { recursive: true, force: true });
}
