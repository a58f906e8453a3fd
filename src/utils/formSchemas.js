import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';
import {
  MAX_AGE,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_AGE,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
} from '../config/limits';
import { countCodePoints, normalizeText } from './text';

// Each message is a key under `errors` in the translations.

const email = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(MAX_EMAIL_LENGTH, 'invalid_email'),
  v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'invalid_email'),
);

const password = v.pipe(
  v.string(),
  v.nonEmpty('password_required'),
  v.check(
    text => countCodePoints(text) <= MAX_PASSWORD_LENGTH,
    'password_too_long',
  ),
);

const newPassword = v.pipe(
  password,
  v.check(
    text => countCodePoints(text) >= MIN_PASSWORD_LENGTH,
    'password_too_short',
  ),
);

export const childProfileSchema = v.object({
  childName: v.pipe(
    v.string(),
    v.transform(normalizeText),
    v.nonEmpty('name_required'),
    v.check(text => countGraphemes(text) <= MAX_NAME_LENGTH, 'name_too_long'),
  ),
  age: v.pipe(
    v.number('age_required'),
    v.minValue(MIN_AGE, 'age_required'),
    v.maxValue(MAX_AGE, 'age_required'),
  ),
});

export const signInSchema = v.object({ email, password });
export const signUpSchema = v.object({ email, password: newPassword });
export const accountDeletionSchema = v.object({ password });
export const resetRequestSchema = v.object({ email });
export const resetConfirmationSchema = v.object({
  code: v.pipe(
    v.string(),
    v.transform(text => text.replace(/\D/g, '')),
    v.length(RESET_CODE_LENGTH, 'reset_code_incomplete'),
  ),
  password: newPassword,
});
