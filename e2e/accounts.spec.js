import { AppDriver, createLogin, expect, test } from './flows';

const QUESTIONS = [
  'Why is the sky blue?',
  'Why do cats purr?',
  'What is a volcano?',
  'How do magnets work?',
];

async function listServerQuestions({ request, devServer }, login) {
  const signInResponse = await request.post(
    `${devServer.apiBaseUrl}/auth/sign-in`,
    { data: login },
  );
  const { token } = await signInResponse.json();
  const response = await request.get(`${devServer.apiBaseUrl}/cards`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const { cards } = await response.json();
  return cards.map(card => card.question.text);
}

test('a free account at 5 of 5 has 5 left after midnight', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: new Date().setHours(12, 0) });
  await app.completeOnboarding();
  await app.signUp(createLogin());
  await app.createCards(Array(5).fill(QUESTIONS[0]));
  await expect(app.getText('0 left')).toBeVisible();

  await page.clock.fastForward('12:00:00');

  await expect(app.getText('5 left')).toBeVisible();
});

test('four cards appear on a second device with pictures and audio', async ({
  app,
  openDevice,
}) => {
  const login = createLogin();
  await app.completeOnboarding();
  await app.createCards(QUESTIONS.slice(2));
  await app.signUp(login);
  await app.createCards(QUESTIONS.slice(0, 2));
  const secondApp = new AppDriver((await openDevice()).page);
  await secondApp.completeOnboarding();

  await secondApp.signIn(login);

  const savedCards = await secondApp.openSavedCards();
  await expect(savedCards).toHaveCount(4);
  for (const savedCard of await savedCards.all()) {
    await savedCard.tap();
    await secondApp.waitForCompleteCard();
    await secondApp.tapButton('card.savedCards');
  }
});

test('a card deleted in History leaves the Shelf and the server', async ({
  app,
  request,
  devServer,
}) => {
  const login = createLogin();
  await app.completeOnboarding();
  await app.signUp(login);
  await app.createCards(QUESTIONS.slice(0, 2));
  await app.openParentScreen('history.title');

  await app.tapButton('history.deleteQuestion', { text: QUESTIONS[0] });
  await app.confirmDialog('history.delete');

  await expect(app.getText('Deleted')).toBeVisible();
  await app.goBack(2);
  await expect(await app.openSavedCards()).toHaveCount(1);
  await expect
    .poll(() => listServerQuestions({ request, devServer }, login))
    .toEqual(['Why do cats purr?']);
});

test('Delete all empties the Shelf', async ({ app }) => {
  await app.completeOnboarding();
  await app.createCards(QUESTIONS.slice(0, 2));
  await app.openParentScreen('history.title');

  await app.tapButton('history.deleteAll');
  await app.confirmDialog('history.delete');

  await app.goBack(2);
  await app.openSavedCards();
  await expect(app.getText('Ask your first question!')).toBeVisible();
});

test('a cancelled deletion keeps the card', async ({ app }) => {
  await app.completeOnboarding();
  await app.createCards([QUESTIONS[0]]);
  await app.openParentScreen('history.title');

  await app.tapButton('history.deleteAll');
  await app.confirmDialog('common.cancel');

  await app.goBack(2);
  await expect(await app.openSavedCards()).toHaveCount(1);
});

test("a reported card reaches the operator without the child's name", async ({
  app,
  queryDatabase,
}) => {
  await app.completeOnboarding({ childName: 'Mia' });
  await app.createCards(['Why does Mia get hiccups?']);
  await app.openParentScreen('history.title');
  await app.tapButton('history.viewCard');

  await app.tapButton('report.title');
  await app.confirmDialog('report.reasons.wrong');

  await expect(app.getText('Thank you. Your report was sent.')).toBeVisible();
  expect(await queryDatabase('SELECT question FROM reports')).toContainEqual({
    question: 'Why does the child get hiccups?',
  });
});

test('deleting the account keeps the cards on the device', async ({ app }) => {
  const login = createLogin();
  await app.completeOnboarding();
  await app.signUp(login);
  await app.createCards([QUESTIONS[0]]);
  await app.openParentScreen('account.title');

  await app.tapRow('accountDeletion.title');
  await app.getField('account.password').fill(login.password);
  await app.tapButton('accountDeletion.confirm');

  await expect(app.getButton('account.signUp')).toBeVisible();
  await app.goBack(2);
  await expect(await app.openSavedCards()).toHaveCount(1);
});

test('Enter in the email field moves to the password field', async ({
  app,
}) => {
  await app.completeOnboarding();
  await app.openParentScreen('account.title');
  await app.getField('account.email').fill('parent@example.com');

  await app.getField('account.email').press('Enter');

  await expect(app.getField('account.newPassword')).toBeFocused();
  await expect(app.getText('Enter a password.')).toHaveCount(0);
});

test('signing out returns to the guest limit', async ({ app }) => {
  await app.completeOnboarding();
  await app.signUp(createLogin());
  await app.openParentScreen('account.title');

  await app.tapRow('account.signOut');
  await app.confirmDialog('account.signOut');

  await app.goBack(2);
  await expect(app.getText('3 left')).toBeVisible();
});

test('an expired token asks for a parent, who can sign in again', async ({
  app,
  page,
  queryDatabase,
}) => {
  const login = createLogin();
  await app.completeOnboarding();
  await app.signUp(login);
  await queryDatabase('DELETE FROM sessions');
  await page.reload();
  await app.tapButton('ask.title');
  await expect(app.getText('Ask a grown-up to sign in again')).toBeVisible();
  await app.goBack();

  await app.openParentScreen('account.title');
  await app.submitSignIn(login);

  await expect(app.getText('Signed in')).toBeVisible();
});
