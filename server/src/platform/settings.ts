import { resolve } from 'node:path';
import { z } from 'zod';

/** A configuration error. Entry points print its message without a stack trace. */
export class SetupError extends Error {}

const commaListSchema = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('expected a URL like postgres://user:password@host:5432/quadside')
    .regex(/^postgres(ql)?:\/\//),
  DATABASE_POOL_SIZE: z.coerce.number('expected an integer of 3 or more').int().min(3).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('expected a port from 1 to 65535').int().min(1).max(65535).default(4000),
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: 'expected the public URL of this server, like https://api.example.com',
  }),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'expected a URL like smtps://user:password@host:465',
  }),
  MAIL_FROM: z.email('expected the sender email address'),
  CONTACT_EMAIL: z.email("expected the operator's contact email address"),
  MEDIA_DIRECTORY: z.string('expected the path of the directory that stores photos').min(1),
  APP_SCHEME: z
    .string('expected a URL scheme like quadside')
    .regex(/^[a-z][a-z0-9+.-]*$/)
    .default('quadside'),
  WEB_ORIGINS: commaListSchema.pipe(z.array(z.url('expected comma-separated origins'))).default([]),
  TRUSTED_PROXIES: commaListSchema.default([]),
  RATE_LIMIT_MULTIPLIER: z.coerce.number('expected a positive number').positive().default(1),
  SWEEP_INTERVAL_SECONDS: z.coerce
    .number('expected a number of seconds up to 86400')
    .positive()
    .max(86_400)
    .default(15),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = ReturnType<typeof parseSettings>;

/** Validates `environment`. Throws a `SetupError` that names every invalid variable. */
export function parseSettings(environment: Record<string, string | undefined>) {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map(
      (issue) => `  ${String(issue.path[0])}: ${issue.message}`,
    );
    throw new SetupError(['Missing or invalid settings:', ...lines].join('\n'));
  }
  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    contactEmail: variables.CONTACT_EMAIL,
    mediaDirectory: resolve(variables.MEDIA_DIRECTORY),
    appScheme: variables.APP_SCHEME,
    webOrigins: variables.WEB_ORIGINS.map((origin) => new URL(origin).origin),
    trustedProxies: variables.TRUSTED_PROXIES,
    rateLimitMultiplier: variables.RATE_LIMIT_MULTIPLIER,
    sweepIntervalMs: variables.SWEEP_INTERVAL_SECONDS * 1000,
    logLevel: variables.LOG_LEVEL,
  };
}
