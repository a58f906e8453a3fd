const ERROR_CATALOG = {
  malformed_json: [400, 'The request body is not a valid JSON object'],
  invalid_request: [400, 'The request is invalid'],
  question_empty: [400, 'question has no visible character'],
  question_too_long: [400, 'question is too long'],
  invalid_email: [400, 'email is not an email address'],
  invalid_media: [400, 'The media cannot be decoded'],
  invalid_reset_code: [400, 'code is wrong, used or expired'],
  invalid_token: [401, 'The bearer token is missing, revoked or expired'],
  invalid_credentials: [401, 'email or password is wrong'],
  not_found: [404, 'The resource does not exist'],
  email_taken: [409, 'email already has an account'],
  card_conflict: [409, 'The card id belongs to another account'],
  receipt_in_use: [409, 'receipt belongs to another account'],
  request_in_progress: [409, 'Unfinished requests hold the remaining quota'],
  card_deleted: [410, 'The card was deleted'],
  body_too_large: [413, 'The request body is too large'],
  invalid_receipt: [422, 'The store does not recognize receipt'],
  receipt_expired: [422, 'The subscription of receipt has ended'],
  rate_limited: [429, 'Too many requests'],
  too_many_rejections: [429, 'Too many rejected questions from this install'],
  too_many_guest_questions: [429, 'Too many guest questions from this address'],
  too_many_questions: [429, 'Too many questions from this account'],
  internal_error: [500, 'The server failed unexpectedly'],
  generation_failed: [502, 'An AI service failed'],
  billing_unavailable: [503, 'Receipt verification is unavailable'],
  service_unavailable: [503, 'The database is unavailable'],
  generation_timeout: [504, 'The card was not generated before the deadline'],
};

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(code, { status, message, retryAfterSeconds, cause } = {}) {
    const [defaultStatus, defaultMessage] = ERROR_CATALOG[code];
    super(message ?? defaultMessage, { cause });
    this.code = code;
    this.status = status ?? defaultStatus;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
