import * as v from 'valibot';
import {
  childProfileSchema,
  resetConfirmationSchema,
  signUpSchema,
} from './formSchemas';

function getFirstErrorCode(schema, values) {
  return v.safeParse(schema, values).issues?.[0].message;
}

it.each([
  ['20 joined emoji', '👩‍🚀'.repeat(20), undefined],
  ['20 decomposed letters', 'e\u0301'.repeat(20), undefined],
  ['21 letters', 'a'.repeat(21), 'name_too_long'],
  ['only spaces', '   ', 'name_required'],
])('validates a name of %s', (description, childName, expected) => {
  expect(getFirstErrorCode(childProfileSchema, { childName, age: 4 })).toBe(
    expected,
  );
});

it.each([null, 3, 13])('rejects the age %s', age => {
  expect(getFirstErrorCode(childProfileSchema, { childName: 'Mia', age })).toBe(
    'age_required',
  );
});

it.each([
  [' Parent@Example.com ', '12345678', undefined],
  ['parent@example', '12345678', 'invalid_email'],
  ['parent@example.com', '🦊🦊🦊🦊', 'password_too_short'],
  ['parent@example.com', 'a'.repeat(129), 'password_too_long'],
])('validates the sign-up of %j with %j', (email, password, expected) => {
  expect(getFirstErrorCode(signUpSchema, { email, password })).toBe(expected);
});

it('accepts a reset code with separators', () => {
  const values = { code: ' 1234-5678 ', password: 'long enough' };

  expect(v.parse(resetConfirmationSchema, values).code).toBe('12345678');
});
