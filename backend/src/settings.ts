import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import * as z from 'zod';
import { listParam, numberParam } from '@cafe-finder/domain/schemas/query';
import { OperatorError } from './errors';

export type Env = Record<string, string | undefined>;

/** Checks environment variables against a schema. An empty one counts as unset. */
function readEnv<Schema extends z.ZodType>(schema: Schema, env: Env): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `Setting ${String(path[0])} is wrong: ${message}`,
  );
  throw new OperatorError(problems.join('\n'));
}

const origin = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin);

const settingsSchema = z.object({
  PORT: numberParam(z.int().min(0).max(65535)).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: origin.optional(),
  CAFE_DATA_DIR: z.string().optional(),
  CAFE_STATE_DIR: z.string().optional(),
  RATE_LIMIT_PER_MIN: numberParam(z.int().min(0)).default(1200),
  TRUSTED_PROXIES: numberParam(z.int().min(0).max(10)).default(0),
  CORS_ORIGINS: listParam(z.array(origin)).default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'http']).default('info'),
});

export const SHARED_DATA_DIR = '../shared/data';

const defaultDataDir = () => (existsSync('data') || !existsSync(SHARED_DATA_DIR) ? 'data' : SHARED_DATA_DIR);

export function readSettings(env: Env, { practice = false } = {}) {
  const values = readEnv(settingsSchema, env);
  return {
    port: values.PORT,
    host: values.HOST,
    /** The address at which users reach the server, when it stands behind a proxy. */
    publicUrl: values.PUBLIC_URL,
    dataDir: resolve(values.CAFE_DATA_DIR ?? defaultDataDir()),
    stateDir: resolve(values.CAFE_STATE_DIR ?? (practice ? '.state/practice' : '.state/live')),
    rateLimitPerMin: values.RATE_LIMIT_PER_MIN,
    trustedProxies: values.TRUSTED_PROXIES,
    corsOrigins: values.CORS_ORIGINS,
    logLevel: values.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings>;
