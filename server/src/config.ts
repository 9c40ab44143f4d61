import path from 'node:path';
import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  PORT: z.coerce.number().int().min(0).max(65_535),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform(url => url.replace(/\/+$/, '')),
  AUTH_SECRET: z.string().min(32, 'expected at least 32 characters'),
  MEDIA_DIRECTORY: z.string().transform(directory => path.resolve(directory)),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  SMS_RELAY_URL: z.url({ protocol: /^https?$/ }),
  SMS_RELAY_TOKEN: z.string(),
  /** The interface to listen on; every interface when absent. */
  HOST: z.string().optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  JOB_CONCURRENCY: z.coerce.number().int().min(1).default(2),
  JOB_RECOVERY_SECONDS: z.coerce.number().int().min(3).default(30),
  MESSAGE_TIMEOUT_MS: z.coerce.number().int().min(100).default(8000),
  SHUTDOWN_TIMEOUT_MS: z.coerce.number().int().min(0).default(25_000),
});

export type Config = z.output<typeof environmentSchema>;

/** Validates `environment` against `schema`. The error names each variable, never its value. */
function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv = process.env,
): z.output<Schema> {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value,
  );
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) {
    return result.data;
  }
  const descriptions = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return environment[name]
      ? `${name} is invalid (${issue.message})`
      : `${name} is not set`;
  });
  throw new Error(`Invalid configuration: ${descriptions.join('; ')}.`);
}

export function readConfig(
  environment: NodeJS.ProcessEnv = process.env,
): Config {
  return parseEnvironment(environmentSchema, environment);
}

export function readDatabaseUrl(): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }))
    .DATABASE_URL;
}

export function readMediaDirectory(): string {
  return parseEnvironment(environmentSchema.pick({ MEDIA_DIRECTORY: true }))
    .MEDIA_DIRECTORY;
}
