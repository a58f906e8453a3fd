import { createLogin, expect, PAID_LOGIN, test } from './flows';

const SKY_QUESTION = 'Why is the sky blue?';

async function markFlashcard(app, key) {
  await expect(app.getButton(key)).toBeDisabled();
  await app.page.getByTestId('flashcard').tap();
  await app.tapButton(key);
}

test.beforeEach(({ app }) => app.completeOnboarding());

test('on a free account, Colour shows the locked note and opens nothing', async ({
  app,
  device,
  page,
}) => {
  await app.signUp(createLogin());
  await app.askQuestion(SKY_QUESTION);

  await app.tapButton('card.color');

  await expect(app.getText('Ask a grown-up')).toBeInViewport();
  await expect(page.getByTestId('card-body')).toBeVisible();
  expect(await page.evaluate(() => window.fakeBilling.restore())).toBeNull();
  expect(device.apiRequests.map(({ path }) => path)).not.toContain(
    '/subscription',
  );
});

test('the paid login has no daily limit', async ({ app }) => {
  await app.signIn(PAID_LOGIN);

  await expect(app.getText('Ask all you like')).toBeVisible();
});

test('an unreachable store offers a retry that loads the prices', async ({
  app,
  device,
}) => {
  await device.setBillingOutcome('fail');
  await app.openParentScreen('subscription.title');
  await expect(app.getButton('common.retry')).toBeVisible();
  await device.setBillingOutcome('succeed');

  await app.tapButton('common.retry');

  await expect(app.getText('$4.99 a month')).toBeVisible();
  await expect(app.getText('$39.99 a year')).toBeVisible();
});

test('on a small phone, the quiz feedback hides no option', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.buySubscription();
  await app.askQuestion(SKY_QUESTION);
  await app.tapButton('quiz.title');
  const options = page.getByTestId('quiz-option');

  await options.first().tap();

  await expect(app.getButton('common.next')).toBeInViewport({ ratio: 1 });
  await expect(options.first()).toBeInViewport();
  await expect(options.last()).toBeInViewport();
});

test('flashcard progress survives a restart', async ({ app, page }) => {
  await app.buySubscription();
  await app.askQuestion(SKY_QUESTION);
  await app.tapButton('flashcards.title');
  await markFlashcard(app, 'flashcards.known');
  await expect(app.getText('You know 1 of 3')).toBeVisible();

  await page.reload();
  await (await app.openSavedCards()).tap();
  await app.tapButton('flashcards.title');

  await expect(app.getText('You know 1 of 3')).toBeVisible();
});

test('a finished deck can be reset', async ({ app }) => {
  await app.buySubscription();
  await app.askQuestion(SKY_QUESTION);
  await app.tapButton('flashcards.title');
  for (const answer of ['again', 'known', 'known', 'known']) {
    await markFlashcard(app, `flashcards.${answer}`);
  }

  await app.tapButton('flashcards.reset');

  await expect(app.getText('You know 0 of 3')).toBeVisible();
});
