import type { BugsnagSettings } from '@iol/contract';
import { isTimeZone } from '@iol/domain';
import * as z from 'zod';

const fingerprint = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'Expected SHA-256 fingerprints such as 14:6D:…:E5, separated by commas');

const bugsnagKey = z
  .string()
  .regex(/^[0-9a-f]{32}$/i, 'Expected 32 hexadecimal digits')
  .optional();

const settingsShape = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected postgres://user:password@host/database'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  TRUSTED_PROXIES: z.string().default('loopback'),
  TOKEN_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  FILES_DIR: z.string().min(1),
  SUPPLIER_NAME: z.string().min(1),
  SUPPLIER_TIME_ZONE: z.string().refine(isTimeZone, 'Expected a zone such as Europe/Madrid').default('Europe/Madrid'),
  RESTOCK_LEAD_DAYS: z.coerce.number().int().min(0).max(60).default(2),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}$/, 'Expected ten capitals or digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(fingerprint))
    .default([]),
  BUGSNAG_SERVER_KEY: bugsnagKey,
  BUGSNAG_BROWSER_KEY: bugsnagKey,
  BUGSNAG_ENDPOINT: z.url({ protocol: /^https?$/ }).default('https://notify.bugsnag.com'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof settingsShape>;

/** A fault that the operator can mend. Its message is all that gets printed. */
export class SetupError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsShape.safeParse(given, {
    error: ({ input }) => (input === undefined ? 'Not set' : undefined),
  });
  if (result.success) return result.data;
  const faults = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new SetupError(['Mend these settings, in the environment or in .env:', ...faults].join('\n'));
}

/** Null without that key, and then nothing is reported. */
export function bugsnagFor(
  key: 'BUGSNAG_SERVER_KEY' | 'BUGSNAG_BROWSER_KEY',
  settings: Settings,
): BugsnagSettings | null {
  const apiKey = settings[key];
  return apiKey ? { apiKey, endpoint: settings.BUGSNAG_ENDPOINT } : null;
}
