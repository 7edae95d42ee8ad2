import { dropDatabase, inCluster } from '../../dev/database/cluster';

/** Drops the template, and any copy that a failed test file left behind. */
export default async function dropTemplate() {
  const { rows } = await inCluster(`select datname from pg_database where starts_with(datname || '_', $1)`, [
    `${process.env.TEST_TEMPLATE}_`,
  ]);
  for (const { datname } of rows) await dropDatabase(datname);
}
