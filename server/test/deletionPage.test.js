import supertest from 'supertest';
import { describe, expect } from 'vitest';
import { TRANSLATIONS } from '../src/accounts/deletionPage/translations.js';
import { it } from './support/fixtures.js';
import { CREDENTIALS } from './support/requestBodies.js';

function submitForm({ baseUrl }, overrides) {
  return supertest(baseUrl)
    .post('/account-deletion')
    .type('form')
    .send({ ...CREDENTIALS, confirmation: 'on', ...overrides });
}

function listTranslationKeys(language) {
  return Object.keys({
    ...TRANSLATIONS[language],
    ...TRANSLATIONS[language].errors,
  });
}

describe('/account-deletion', () => {
  it.for([
    ['fr', '', 'Delete your Wonderpip account'],
    ['de-AT,en;q=0.5', '', 'Wonderpip-Konto löschen'],
    ['de', 'language=es', 'Elimina tu cuenta de Wonderpip'],
    ['de', 'language=constructor', 'Wonderpip-Konto löschen'],
  ])(
    'given Accept-Language %j and query %j, shows %j',
    async ([acceptLanguage, query, title], { guest }) => {
      const response = await supertest(guest.baseUrl)
        .get(`/account-deletion?${query}`)
        .set('Accept-Language', acceptLanguage);

      expect(response.text).toContain(`<h1>${title}</h1>`);
    },
  );

  it.each(['de', 'es'])('has every English text in %s', language => {
    expect(listTranslationKeys(language)).toEqual(listTranslationKeys('en'));
  });

  it('deletes the account', async ({ parent, database }) => {
    const response = await submitForm(parent);

    expect(response.text).toContain('Your account has been deleted');
    expect(await database.countRows('accounts')).toBe(0);
  });

  it.for([
    [{ password: 'wrong' }, 'do not match'],
    [{ email: 'unknown@example.com' }, 'do not match'],
    [{ email: 'parent\0@example.com' }, 'does not look like an email address'],
    [{ confirmation: '' }, 'tick the box'],
  ])(
    'given %j, keeps the account and says %j',
    async ([overrides, message], { parent, database }) => {
      const response = await submitForm(parent, overrides);

      expect(response.text).toContain(message);
      expect(await database.countRows('accounts')).toBe(1);
    },
  );

  it('shows the typed address again as text', async ({ guest }) => {
    const response = await submitForm(guest, { email: '"><b>' });

    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  it('shares the password attempt limit with sign-in', async ({ startApi }) => {
    const guest = await startApi({ RATE_LIMIT_PASSWORD_ATTEMPTS: '1' });
    await guest.signIn();

    expect(await submitForm(guest)).toMatchObject({
      status: 429,
      text: expect.stringContaining('Too many tries'),
    });
  });
});
