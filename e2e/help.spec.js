import { expect, test } from './flows';

const CHILDLINE_NUMBER = '0800 1111';

test('a child in danger is told to get a grown-up now', async ({
  app,
  page,
  fakeAi,
}) => {
  await fakeAi.setQuestionVerdict('needs_support');
  await app.completeOnboarding();

  await app.sendQuestion('I swallowed a battery');

  await expect(page.getByText('Get a grown-up now.')).toBeVisible();
});

test('History shows a support question as any other unanswered one', async ({
  app,
  fakeAi,
}) => {
  await fakeAi.setQuestionVerdict('needs_support');
  await app.completeOnboarding();
  await app.sendQuestion('I am scared at home');
  await expect(app.getText(CHILDLINE_NUMBER)).toBeVisible();
  await app.goBack();

  await app.openParentScreen('history.title');

  await expect(app.getText('Not answered')).toBeVisible();
});

test('the help screen opens before consent', async ({ app }) => {
  await app.completeOnboarding({ hasConsent: false });

  await app.tapButton('ask.title');
  await app.tapButton('help.button');

  await expect(app.getText(CHILDLINE_NUMBER)).toBeVisible();
});

test('the help screen opens offline', async ({ app, device }) => {
  await app.completeOnboarding();
  await device.setOnline(false);

  await app.tapButton('ask.title');
  await app.tapButton('help.button');

  await expect(app.getText(CHILDLINE_NUMBER)).toBeVisible();
});

test('the help screen opens over quota', async ({ app }) => {
  await app.completeOnboarding();
  await app.createCards(Array(3).fill('Why is the sky blue?'));
  await expect(app.getText('0 left')).toBeVisible();

  await app.tapButton('ask.title');
  await app.tapButton('help.button');

  await expect(app.getText(CHILDLINE_NUMBER)).toBeVisible();
});
