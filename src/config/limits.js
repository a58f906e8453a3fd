export const MIN_AGE = 4;
export const MAX_AGE = 12;
export const MAX_PRE_READER_AGE = 6;
export const MAX_NAME_LENGTH = 20;
export const MAX_QUESTION_LENGTH = 200;

export const GUEST_DAILY_LIMIT = 3;
export const FREE_DAILY_LIMIT = 5;

export const PIN_LENGTH = 4;
export const MAX_PIN_ATTEMPT_COUNT = 5;
export const PIN_LOCKOUT_MS = 60_000;

export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const RESET_CODE_LENGTH = 8;

export const REQUEST_TIMEOUT_MS = 45_000;
