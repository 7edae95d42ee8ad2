import { fileURLToPath } from 'node:url';
import { migrate } from '../db/migrate';
import { readSettings, type Settings } from '../settings';

// This runs from server/dist.
export const inProject = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Reads the settings and brings the database up to date. */
export async function openInstallation(): Promise<Settings> {
  const settings = readSettings(process.env);
  await migrate(settings.DATABASE_URL, inProject('server/migrations'));
  return settings;
}
