import { ApiError } from '../errors.js';

const MAX_EMAIL_LENGTH = 254;
// Allows international addresses, and no character that separates or quotes recipients.
const EMAIL_PATTERN =
  /^[^\s\p{C}@,;:<>()[\]\\"]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

/** Returns the form in which an address is stored and compared. */
export function parseEmail(text) {
  const email = text.trim().toLowerCase().normalize('NFC');
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    throw new ApiError('invalid_email');
  }
  return email;
}
