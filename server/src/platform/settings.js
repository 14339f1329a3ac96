import { limits } from '@inro/rules/limits.js';
import { z } from 'zod';
import { validate } from './problem.js';

export const isLoopbackHost = (hostname) => /^((.+\.)?localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);

const KEY_ADVICE = 'Set it to 32 random bytes in base64, as `openssl rand -base64 32` prints them';

const secretKey = z
  .base64(KEY_ADVICE)
  .transform((key) => Buffer.from(key, 'base64'))
  .refine((key) => key.length === 32, KEY_ADVICE);

const commaList = z.string().transform((list) => list.split(',').map((item) => item.trim()));

const secureUrl = (error) =>
  z
    .url({ protocol: /^https?$/, error })
    .transform((address) => new URL(address))
    .refine((url) => url.protocol === 'https:' || isLoopbackHost(url.hostname), 'Must be https, except on localhost');

const publicUrl = secureUrl('Set it to the address at which phones reach this server')
  .refine((url) => url.href === `${url.origin}/`, 'Must have no path')
  .transform((url) => url.origin);

const environmentSchema = z.object({
  DATABASE_URL: z.string("Set it to PostgreSQL's address").regex(/^postgres(ql)?:/, 'Must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  SECRET_KEY: secretKey,
  PREVIOUS_SECRET_KEYS: commaList.pipe(z.array(secretKey)).default([]),
  PUBLIC_URL: publicUrl,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(1).max(65535).default(4000),
  TRUSTED_PROXIES: commaList.default([]),
  GATEWAY_DOMAIN: z.hostname().toLowerCase().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  SMS_URL: secureUrl("Set it to the SMS gateway's address").transform(String).optional(),
  CHAT_RATE_LIMIT: z.coerce.number().int().positive().default(limits.chatEventsPerSecond),
  CONVERSION_WORKERS: z.coerce.number().int().min(0).default(2),
  ANDROID_PACKAGE: z.string().default('app.inro'),
  ANDROID_CERT_FINGERPRINTS: commaList.default([]),
  APPLE_APP_ID: z.string().optional(),
  METRICS_PORT: z.coerce.number().int().min(1).max(65535).optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** Checked settings, with DATABASE_URL as `databaseUrl` and so on. An empty variable counts as unset. */
export function readSettings(environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const checked = validate(environmentSchema, given);
  return Object.fromEntries(Object.entries(checked).map(([name, value]) => [camelCase(name), value]));
}
