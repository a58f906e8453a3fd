import { expect, test } from './flows';

const SKY_QUESTION = 'Why is the sky blue?';
// Not in the catalog, so that it always reaches the fake AI service.
const TYPED_QUESTION = 'How do magnets work?';

function listAskRequests(device) {
  return device.apiRequests.filter(request => request.path === '/ask');
}

test('without consent, Ask shows the consent message and sends nothing', async ({
  app,
  device,
}) => {
  await app.completeOnboarding({ hasConsent: false });

  await app.tapButton('ask.title');

  await expect(app.getText('A grown-up needs to say yes first')).toBeVisible();
  expect(device.apiRequests).toEqual([]);
});

test('a guest gets three cards, then the limit message without a request', async ({
  app,
  device,
  page,
}) => {
  await app.completeOnboarding();
  await app.createCards([SKY_QUESTION, 'Why do cats purr?', TYPED_QUESTION]);

  await app.tapButton('ask.title');

  await expect(app.getText(app.t('ask.messages.limit'))).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(await app.openSavedCards()).toHaveCount(3);
  expect(listAskRequests(device)).toHaveLength(3);
});

test('a 5-year-old gets at most 60 words, a picture and a play button', async ({
  app,
  page,
}) => {
  await app.completeOnboarding({ age: 5 });

  await app.sendQuestion(SKY_QUESTION);

  await expect(app.getCardPicture()).toBeVisible();
  await expect(app.getButton('card.play')).toBeVisible();
  const body = await page.getByTestId('card-body').innerText();
  expect(body).toContain('blue');
  expect(body.split(/\s+/).length).toBeLessThanOrEqual(60);
});

test('in airplane mode, a saved card opens and plays after a restart', async ({
  app,
  device,
  page,
}) => {
  await app.completeOnboarding();
  await app.createCards([SKY_QUESTION]);
  await device.setOnline(false);
  await page.reload();

  await (await app.openSavedCards()).tap();
  await app.tapButton('card.play');

  await expect(app.getCardPicture()).toHaveJSProperty('naturalWidth', 1024);
  await expect(app.getButton('card.stop')).toBeVisible();
});

test('in airplane mode, Ask shows the offline message', async ({
  app,
  device,
}) => {
  await app.completeOnboarding();
  await device.setOnline(false);

  await app.tapButton('ask.title');

  await expect(
    app.getText('No internet – your saved cards still work'),
  ).toBeVisible();
});

test('a 4-year-old gets from Kids Home to a playing card with taps only', async ({
  app,
  page,
}) => {
  await app.completeOnboarding({ age: 4 });

  await app.tapButton('ask.title');
  await page.getByRole('button', { name: 'Animals' }).tap();
  await page.getByRole('radio', { name: 'Why do cats purr?' }).tap();
  await app.tapButton('ask.send');
  await app.tapButton('card.play');

  await expect(app.getButton('card.stop')).toBeVisible();
});

test('Back in an open topic returns to the topics', async ({ app, page }) => {
  await app.completeOnboarding({ age: 4 });
  await app.tapButton('ask.title');
  await page.getByRole('button', { name: 'Animals' }).tap();

  await app.goBack();

  await expect(page.getByRole('button', { name: 'Space' })).toBeVisible();
});

test('a double tap on Send makes one request', async ({
  app,
  device,
  fakeAi,
}) => {
  await fakeAi.setStageBehavior('card_text', { delayMs: 1000 });
  await app.completeOnboarding();
  await app.tapButton('ask.title');
  await app.getField('ask.fieldLabel').fill(TYPED_QUESTION);

  await app.getButton('ask.send').dblclick();

  await app.waitForCompleteCard();
  expect(listAskRequests(device)).toHaveLength(1);
});

test('a failure keeps the typed question', async ({ app, fakeAi }) => {
  await fakeAi.setStageBehavior('card_text', { outcome: 'truncate' });
  await app.completeOnboarding();
  await app.sendQuestion(TYPED_QUESTION);

  await app.tapButton('ask.changeQuestion');

  await expect(app.getField('ask.fieldLabel')).toHaveValue(TYPED_QUESTION);
});

test('a retry after the 45 s timeout gets the card for one question of quota', async ({
  app,
  page,
  fakeAi,
}) => {
  await page.clock.install();
  await fakeAi.setStageBehavior('card_text', { outcome: 'hang' });
  await app.completeOnboarding();
  await Promise.all([
    page.waitForRequest('**/ask'),
    app.sendQuestion(TYPED_QUESTION),
  ]);
  await page.clock.fastForward(45_000);
  await expect(
    app.getText('That took too long. Let’s try again.'),
  ).toBeVisible();
  await fakeAi.resetBehavior();

  await app.tapButton('common.retry');
  await app.tapButton('common.done');

  await expect(app.getText('2 left')).toBeVisible();
});

test('an unsafe question shows the rejection message', async ({
  app,
  fakeAi,
}) => {
  await fakeAi.setQuestionVerdict('unsafe');
  await app.completeOnboarding();

  await app.sendQuestion(TYPED_QUESTION);

  await expect(app.getText("Let's ask about something else!")).toBeVisible();
});

test('a question left pending by a restart is resent with the same questionId', async ({
  app,
  device,
  page,
  fakeAi,
}) => {
  await fakeAi.setStageBehavior('card_text', { delayMs: 4000 });
  await app.completeOnboarding();
  await Promise.all([
    page.waitForRequest('**/ask'),
    app.sendQuestion(TYPED_QUESTION),
  ]);

  await page.reload();

  await expect(await app.openSavedCards()).toHaveCount(1);
  const [firstRequest, secondRequest] = listAskRequests(device);
  expect(secondRequest.body.questionId).toBe(firstRequest.body.questionId);
});

test('the text is readable while the picture is still being drawn', async ({
  app,
  page,
  fakeAi,
}) => {
  await fakeAi.setStageBehavior('image', { outcome: 'hang' });
  await app.completeOnboarding();

  await app.sendQuestion(TYPED_QUESTION);

  await expect(page.getByTestId('card-body')).toBeVisible();
  await expect(app.getControl('img', 'card.drawingPicture')).toBeVisible();
});

test('a card without media has a placeholder and no play button', async ({
  app,
  fakeAi,
}) => {
  await fakeAi.setStageBehavior('image', { outcome: 'refuse' });
  await fakeAi.setStageBehavior('speech', { outcome: 'refuse' });
  await app.completeOnboarding();

  await app.sendQuestion(TYPED_QUESTION);

  await expect(app.getControl('img', 'card.noPicture')).toBeVisible();
  await expect(app.getButton('card.play')).toHaveCount(0);
});

test('an over-long question is kept, explained and cannot be sent', async ({
  app,
}) => {
  await app.completeOnboarding();
  await app.tapButton('ask.title');

  await app.getField('ask.fieldLabel').fill('🦊'.repeat(201));

  await expect(app.getText('201 / 200')).toBeVisible();
  await expect(
    app.getText('That’s a long question! Make it a bit shorter.'),
  ).toBeVisible();
  await expect(app.getButton('ask.send')).toBeDisabled();
});

test('rotation keeps the typed question', async ({ app, page }) => {
  await app.completeOnboarding();
  await app.tapButton('ask.title');
  await app.getField('ask.fieldLabel').fill(TYPED_QUESTION);

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(app.getField('ask.fieldLabel')).toHaveValue(TYPED_QUESTION);
});

test('rotation keeps the audio playing', async ({ app, page }) => {
  await app.completeOnboarding({ age: 12 });
  await app.askQuestion(SKY_QUESTION);
  await app.tapButton('card.play');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect
    .poll(async () => (await page.getByTestId('card-body').boundingBox())?.x)
    .toBeGreaterThan(150);
  await expect(app.getButton('card.stop')).toBeVisible();
});

test('in landscape, Play stays in view while the text scrolls', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.completeOnboarding({ age: 12 });
  await app.askQuestion(SKY_QUESTION);

  await app.getButton('quiz.title').scrollIntoViewIfNeeded();

  await expect(app.getButton('card.play')).toBeInViewport({ ratio: 1 });
});
