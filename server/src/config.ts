import path from 'node:path';
import { z } from 'zod';

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PORT: z.coerce.number().int().min(0).max(65_535),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  CONTACT_EMAIL: z.email(),
  MEDIA_DIRECTORY: z
    .string()
    .min(1)
    .transform((directory) => path.resolve(directory)),
  SECRET_KEY: z.string().min(32),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  WRITES_PER_MINUTE: z.coerce.number().int().min(1).default(300),
});

export type Config = z.output<typeof configSchema>;
type Environment = Record<string, string | undefined>;

function parseEnvironment<Settings>(schema: z.ZodType<Settings>, environment: Environment) {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid settings (see .env.example):\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function loadConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

/** For operator commands, which need no other setting. */
export function loadDatabaseUrl(environment: Environment): string {
  return parseEnvironment(configSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
