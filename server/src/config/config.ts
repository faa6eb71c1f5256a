import { z } from 'zod';

const positiveIntegerSchema = z.coerce.number().int().min(1);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, { error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  JWT_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  FILE_STORAGE_DIRECTORY: z.string(),
  CORS_ORIGINS: z.string().default(''),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
  TRUST_PROXY_HOP_COUNT: z.coerce.number().int().min(0).default(0),
  BCRYPT_COST: z.coerce.number().int().min(4).max(20).default(12),
  ACCESS_TOKEN_LIFETIME_SECONDS: positiveIntegerSchema.default(900),
  STORAGE_QUOTA_BYTES: positiveIntegerSchema.default(2 * 1024 ** 3),
  RATE_LIMIT_PER_IP: positiveIntegerSchema.default(600),
  RATE_LIMIT_PER_EMAIL: positiveIntegerSchema.default(10),
  RATE_LIMIT_INVITATIONS: positiveIntegerSchema.default(200),
});

/** What the routes and services read. It names no database, mail server or directory. */
export interface Settings {
  jwtSecret: string;
  corsOrigins: string[];
  trustProxyHopCount: number;
  bcryptCost: number;
  accessTokenLifetimeSeconds: number;
  storageQuotaBytes: number;
  rateLimitPerIp: number;
  rateLimitPerEmail: number;
  rateLimitInvitations: number;
}

export interface Config extends Settings {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  smtpUrl: string;
  mailFrom: string;
  fileStorageDirectory: string;
  logLevel: string;
}

type Environment = Record<string, string | undefined>;

/** Treats an empty variable as unset. The error names every invalid variable and no value. */
function parseEnvironment<Variables>(schema: z.ZodType<Variables>, environment: Environment): Variables {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid configuration (see .env.example):\n${lines.join('\n')}`);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function parseConfig(environment: Environment): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    jwtSecret: variables.JWT_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    fileStorageDirectory: variables.FILE_STORAGE_DIRECTORY,
    corsOrigins: variables.CORS_ORIGINS.split(',')
      .map((origin) => origin.trim())
      .filter(Boolean),
    logLevel: variables.LOG_LEVEL,
    trustProxyHopCount: variables.TRUST_PROXY_HOP_COUNT,
    bcryptCost: variables.BCRYPT_COST,
    accessTokenLifetimeSeconds: variables.ACCESS_TOKEN_LIFETIME_SECONDS,
    storageQuotaBytes: variables.STORAGE_QUOTA_BYTES,
    rateLimitPerIp: variables.RATE_LIMIT_PER_IP,
    rateLimitPerEmail: variables.RATE_LIMIT_PER_EMAIL,
    rateLimitInvitations: variables.RATE_LIMIT_INVITATIONS,
  };
}
