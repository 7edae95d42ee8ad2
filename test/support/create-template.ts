import { config } from 'dotenv';
import { createMigratedDatabase } from '../../dev/database/cluster';

/** Migrates once a run. Each test file then gets a copy of its own. */
export default async function createTemplate() {
  config({ quiet: true });
  process.env.TEST_TEMPLATE = `iol_test_${process.pid}`;
  await createMigratedDatabase(process.env.TEST_TEMPLATE);
}
