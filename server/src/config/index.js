import { str } from 'envalid';
import { AI_VALIDATORS, loadAiConfig } from './aiConfig.js';
import {
  defineHttpUrl,
  defineInteger,
  defineUrl,
  readEnvironment,
} from './environment.js';

export { loadAiConfig };

const RATE_LIMITS = {
  rejectionsPerInstall: {
    variable: 'RATE_LIMIT_REJECTIONS',
    defaultCount: 30,
    windowSeconds: 3600,
  },
  guestQuestionsPerAddress: {
    variable: 'RATE_LIMIT_GUEST_QUESTIONS',
    defaultCount: 600,
    windowSeconds: 3600,
  },
  questionsPerAccount: {
    variable: 'RATE_LIMIT_ACCOUNT_QUESTIONS',
    defaultCount: 100,
    windowSeconds: 600,
  },
  authRequestsPerAddress: {
    variable: 'RATE_LIMIT_AUTH_REQUESTS',
    defaultCount: 100,
    windowSeconds: 900,
  },
  passwordAttemptsPerEmail: {
    variable: 'RATE_LIMIT_PASSWORD_ATTEMPTS',
    defaultCount: 10,
    windowSeconds: 900,
  },
  passwordResetsPerEmail: {
    variable: 'RATE_LIMIT_PASSWORD_RESETS',
    defaultCount: 5,
    windowSeconds: 3600,
  },
  uploadMegabytesPerAddress: {
    variable: 'RATE_LIMIT_UPLOAD_MEGABYTES',
    defaultCount: 3000,
    windowSeconds: 3600,
  },
  reportsPerAddress: {
    variable: 'RATE_LIMIT_REPORTS',
    defaultCount: 30,
    windowSeconds: 3600,
  },
  eventBatchesPerAddress: {
    variable: 'RATE_LIMIT_EVENT_BATCHES',
    defaultCount: 2000,
    windowSeconds: 3600,
  },
};

const DATABASE_VALIDATORS = {
  DATABASE_URL: defineUrl(['postgres', 'postgresql']),
  DATABASE_POOL_SIZE: defineInteger({ min: 1, default: 10 }),
};

const SERVER_VALIDATORS = {
  ...DATABASE_VALIDATORS,
  PORT: defineInteger({ min: 0, max: 65535, default: 3000 }),
  PUBLIC_BASE_URL: defineHttpUrl(),
  TRUST_PROXY: defineInteger({ min: 0, default: 0 }),
  SMTP_URL: defineUrl(['smtp', 'smtps']),
  MAIL_FROM: str(),
  ...AI_VALIDATORS,
  LOG_LEVEL: str({
    choices: ['error', 'warn', 'info', 'http'],
    default: 'http',
  }),
  // The app abandons a question after 45 seconds.
  ASK_TIMEOUT_SECONDS: defineInteger({ min: 1, max: 40, default: 40 }),
  MEDIA_JOB_TIMEOUT_SECONDS: defineInteger({ min: 1, max: 600, default: 180 }),
  MEDIA_JOB_CONCURRENCY: defineInteger({ min: 1, default: 50 }),
  JOB_RETRY_DELAY_SECONDS: defineInteger({ min: 0, max: 300, default: 5 }),
  ...Object.fromEntries(
    Object.values(RATE_LIMITS).map(({ variable, defaultCount }) => [
      variable,
      defineInteger({ min: 1, default: defaultCount }),
    ]),
  ),
};

export function loadDatabaseConfig(environment) {
  const variables = readEnvironment(environment, DATABASE_VALIDATORS);
  return {
    url: variables.DATABASE_URL,
    poolSize: variables.DATABASE_POOL_SIZE,
  };
}

function getRateLimits(variables) {
  return Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, { variable, windowSeconds }]) => [
      name,
      { maxCount: variables[variable], windowSeconds },
    ]),
  );
}

/** Throws one error that names every missing or invalid variable. */
export function loadConfig(environment) {
  const variables = readEnvironment(environment, SERVER_VALIDATORS);
  return {
    database: loadDatabaseConfig(environment),
    ai: loadAiConfig(environment),
    port: variables.PORT,
    publicBaseUrl: variables.PUBLIC_BASE_URL,
    trustedProxyCount: variables.TRUST_PROXY,
    mail: { smtpUrl: variables.SMTP_URL, from: variables.MAIL_FROM },
    logLevel: variables.LOG_LEVEL,
    askTimeoutSeconds: variables.ASK_TIMEOUT_SECONDS,
    jobs: {
      mediaTimeoutSeconds: variables.MEDIA_JOB_TIMEOUT_SECONDS,
      mediaConcurrency: variables.MEDIA_JOB_CONCURRENCY,
      retryDelaySeconds: variables.JOB_RETRY_DELAY_SECONDS,
    },
    rateLimits: getRateLimits(variables),
  };
}
