// Prints the phone builds' settings as JSON for Gradle and CocoaPods.
// With `--release` it only checks them, insisting on HTTPS, so that no password reaches a build's log.
import { readFileSync } from 'node:fs';
import { config } from 'dotenv';
import * as z from 'zod';

const isRelease = process.argv.includes('--release');
const address = isRelease
  ? z.url({ protocol: /^https$/, error: 'A release build needs an https:// address' })
  : z.url({ protocol: /^https?$/ }).default('http://localhost:5173');
const optional = z.string().default('');

const shape = z.object({
  SERVER_URL: address.refine((url) => /^\w+:\/\/[^/?#@]+\/?$/.test(url), 'Give only the scheme, host and port'),
  BUGSNAG_API_KEY: z.hex().length(32).default(''),
  BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  APPLE_TEAM_ID: optional,
  ANDROID_KEYSTORE: optional,
  ANDROID_KEYSTORE_PASSWORD: optional,
  ANDROID_KEY_ALIAS: optional,
});

config({ path: new URL('../.env', import.meta.url), quiet: true });
const { data, error } = shape.safeParse(Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)));
if (error) {
  console.error(`error: correct these settings in app/.env\n${z.prettifyError(error)}`);
  process.exit(1);
}

const { origin, hostname } = new URL(data.SERVER_URL);
const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));
if (!isRelease)
  console.log(JSON.stringify({ ...data, SERVER_URL: origin, SERVER_HOST: hostname, APP_VERSION: version }));
