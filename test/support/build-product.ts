import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import createTemplate from './create-template';

/** Browser tests run on the production build. */
export default async function buildProduct() {
  const build = promisify(exec)('npm run build', { env: { ...process.env, NODE_ENV: 'production' } });
  await Promise.all([build, createTemplate()]);
}
