import { createPublicKey, X509Certificate } from 'node:crypto';

import { attempt, mapValues } from 'es-toolkit';
import { z } from 'zod';

import { DAY_MS, SECOND_MS } from './time';
import { DEFAULT_MONTHLY_LIMIT, MAX_BACKLOG_COUNT } from '../../protocol/constants';

export class SettingsError extends Error {}

function createIntegerSchema(min: number, max = 2 ** 31 - 1) {
  const error = `must be an integer from ${min} to ${max}`;
  const rangeSchema = z.number(error).min(min, error).max(max, error);
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(rangeSchema);
}

/** Items are separated by commas or by PEM armor lines, so that a pasted PEM file is a list too. */
function createListSchema<Item>(itemSchema: z.ZodType<Item, string>, defaultText = '') {
  const splitItems = (text: string) =>
    text
      .split(/,|-----[A-Z ]+-----/)
      .map((item) => item.trim())
      .filter(Boolean);
  return z.string().default(defaultText).transform(splitItems).pipe(z.array(itemSchema));
}

function createDerSchema<Value>(description: string, decodeDer: (der: Buffer) => Value) {
  return z.string().transform((text, context) => {
    const [, value] = attempt(() => decodeDer(Buffer.from(text, 'base64')));
    if (value !== null) return value;
    context.addIssue(`must list ${description}, as PEM or base64 DER`);
    return z.NEVER;
  });
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'is required, for example postgres://user:password@host/database' })
    .regex(/^postgres(ql)?:\/\//, { error: 'must start with postgres:// or postgresql://' }),
  DATABASE_POOL_SIZE: createIntegerSchema(1, 1000).default(8),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(8787),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['error', 'warn', 'info', 'debug'], 'must be error, warn, info or debug'))
    .default('info'),
  TRUSTED_PROXIES: createListSchema(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges'),
  ),
  METRICS_TOKEN: z.string().optional(),
  MONTHLY_ALERT_LIMIT: z
    .union(
      [z.string().toLowerCase().pipe(z.literal('unlimited')), createIntegerSchema(1)],
      'must be a positive integer or "unlimited"',
    )
    .default(DEFAULT_MONTHLY_LIMIT),
  BACKLOG_MAX_COUNT: createIntegerSchema(1, MAX_BACKLOG_COUNT).default(MAX_BACKLOG_COUNT),
  BACKLOG_MAX_AGE_DAYS: createIntegerSchema(1, 60).default(7),
  COMMIT_TIMEOUT_SECONDS: createIntegerSchema(1, 30).default(30),
  ALERTS_PER_MINUTE: createIntegerSchema(1).default(30_000),
  DEVICE_REQUESTS_PER_MINUTE: createIntegerSchema(1).default(1200),
  NEW_DEVICES_PER_HOUR: createIntegerSchema(1).default(60),
  APP_BUNDLE_ID: z.string().default('app.nightjar.oncall'),
  PRO_PRODUCT_IDS: createListSchema(z.string(), 'nightjar.pro'),
  APP_STORE_ENVIRONMENTS: createListSchema(
    z
      .string()
      .toLowerCase()
      .pipe(z.enum(['production', 'sandbox'], 'must list Production or Sandbox')),
    'Production',
  ),
  APP_STORE_ROOT_CERTIFICATES: createListSchema(
    createDerSchema('X.509 certificates', (der) => new X509Certificate(der)),
  ),
  GOOGLE_PLAY_PUBLIC_KEYS: createListSchema(
    createDerSchema('public keys', (key) =>
      createPublicKey({ key, format: 'der', type: 'spki' }),
    ).refine((key) => key.asymmetricKeyType === 'rsa', 'must list RSA keys'),
  ),
});

/** Throws a `SettingsError` that names every invalid variable and quotes no value. */
export function parseSettings(environment: Record<string, string | undefined>) {
  const result = environmentSchema.safeParse(
    mapValues(environment, (value) => value?.trim() || undefined),
  );
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}`);
    throw new SettingsError(['Invalid relay settings:', ...new Set(lines)].join('\n'));
  }

  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    metricsToken: variables.METRICS_TOKEN ?? null,
    monthlyLimit:
      variables.MONTHLY_ALERT_LIMIT === 'unlimited' ? null : variables.MONTHLY_ALERT_LIMIT,
    backlogMaxCount: variables.BACKLOG_MAX_COUNT,
    backlogMaxAgeMs: variables.BACKLOG_MAX_AGE_DAYS * DAY_MS,
    commitTimeoutMs: variables.COMMIT_TIMEOUT_SECONDS * SECOND_MS,
    alertsPerMinute: variables.ALERTS_PER_MINUTE,
    deviceRequestsPerMinute: variables.DEVICE_REQUESTS_PER_MINUTE,
    newDevicesPerHour: variables.NEW_DEVICES_PER_HOUR,
    bundleId: variables.APP_BUNDLE_ID,
    productIds: variables.PRO_PRODUCT_IDS,
    appStoreEnvironments: variables.APP_STORE_ENVIRONMENTS as string[],
    appStoreRoots: variables.APP_STORE_ROOT_CERTIFICATES,
    googlePlayKeys: variables.GOOGLE_PLAY_PUBLIC_KEYS,
  };
}

export type Settings = ReturnType<typeof parseSettings>;
