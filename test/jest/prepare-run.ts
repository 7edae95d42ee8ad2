import { exec } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { config } from 'dotenv';
import { createMigratedDatabase } from '../../dev/database/cluster';

/** Builds, makes a folder for the run's files, and migrates a database of which each test file takes a copy. */
export async function prepareRun(buildCommand) {
  config({ quiet: true });
  process.env.TEST_TEMPLATE = `iol_test_${process.pid}`;
  process.env.TEST_FOLDER = join(tmpdir(), process.env.TEST_TEMPLATE);
  await Promise.all([
    promisify(exec)(buildCommand, { env: { ...process.env, NODE_ENV: 'production' } }),
    mkdir(process.env.TEST_FOLDER, { recursive: true }),
    createMigratedDatabase(process.env.TEST_TEMPLATE),
  ]);
}
