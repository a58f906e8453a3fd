import winston from 'winston';

export function createLogger(level, stream = process.stdout) {
  return winston.createLogger({
    level,
    format: winston.format.combine(
      winston.format.timestamp(),
      winston.format.json(),
    ),
    transports: [new winston.transports.Stream({ stream })],
  });
}

/** Copies an allowlist, because other properties (pg's `detail`) quote row values. */
export function serializeError(error) {
  return {
    code: error.code,
    stack: error.stack,
    cause:
      error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}
