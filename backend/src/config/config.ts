import dotenv from 'dotenv';
import { number, object, string } from 'yup';

import { ENV_FILE_PATH } from '../paths';

export type Environment = Record<string, string | undefined>;

export interface Config {
  databaseUrl: string;
  jwtSecret: string;
  host: string;
  port: number;
  trustProxyHops: number;
  corsOrigins: (string | RegExp)[];
  logLevel: string;
  rateLimitPerMinute: number;
  passwordHashCost: number;
  /** Records per page of `GET /sync`. */
  syncPageSize: number;
  telegramBotToken: string | undefined;
  telegramApiUrl: string;
}

export const PASSWORD_HASH_COST = 10;
/** Larger pages make a first sync faster, and raise the server's peak memory. */
const SYNC_PAGE_SIZE = 1500;

const environmentSchema = object({
  DATABASE_URL: string().required(),
  JWT_SECRET: string().required().min(32),
  HOST: string().default('0.0.0.0'),
  PORT: number().integer().min(0).max(65_535).default(4000),
  TRUST_PROXY_HOPS: number().integer().min(0).default(0),
  CORS_ORIGINS: string(),
  LOG_LEVEL: string().oneOf(['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent']).default('info'),
  RATE_LIMIT_PER_MINUTE: number().integer().min(1).default(3000),
  TELEGRAM_BOT_TOKEN: string(),
  TELEGRAM_API_URL: string()
    .matches(/^https?:\/\//)
    .default('https://api.telegram.org'),
});

/** Returns the process environment on top of `backend/.env`. An empty variable counts as unset. */
export function loadEnvironment(): Environment {
  dotenv.config({ path: ENV_FILE_PATH, quiet: true });
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

export function parseDatabaseUrl(environment: Environment): string {
  return environmentSchema.pick(['DATABASE_URL']).validateSync(environment).DATABASE_URL;
}

/** @throws ValidationError, which names the missing or invalid variable. */
export function parseConfig(environment: Environment): Config {
  const variables = environmentSchema.validateSync(environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    jwtSecret: variables.JWT_SECRET,
    host: variables.HOST,
    port: variables.PORT,
    trustProxyHops: variables.TRUST_PROXY_HOPS,
    corsOrigins: variables.CORS_ORIGINS?.split(',').map((origin) => origin.trim()) ?? [],
    logLevel: variables.LOG_LEVEL,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    passwordHashCost: PASSWORD_HASH_COST,
    syncPageSize: SYNC_PAGE_SIZE,
    telegramBotToken: variables.TELEGRAM_BOT_TOKEN,
    telegramApiUrl: variables.TELEGRAM_API_URL.replace(/\/$/, ''),
  };
}
