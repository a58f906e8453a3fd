/** An expected failure. Screens translate `code`. */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error) {
  return error instanceof AppError ? error.code : 'unknown';
}
