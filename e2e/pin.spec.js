import { createLogin, expect, PAID_LOGIN, test } from './flows';

async function enterWrongPinFiveTimes(app) {
  await app.tapButton('parentHome.title');
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await app.enterPin('9999');
  }
}

function getDigitKey(page) {
  return page.getByRole('button', { name: '1', exact: true });
}

async function openForgotPin(app) {
  await app.tapButton('parentHome.title');
  await app.tapButton('forgotPin.title');
}

test('five wrong PINs lock the keypad for 60 seconds', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: '2027-03-01T12:00Z' });
  await app.completeOnboarding();
  await page.clock.pauseAt('2027-03-01T13:00Z');

  await enterWrongPinFiveTimes(app);

  await expect(app.getText('Try again in 60 seconds.')).toBeVisible();
  await page.clock.fastForward(59_500);
  await expect(app.getText('Try again in 1 second.')).toBeVisible();
  await expect(getDigitKey(page)).toBeDisabled();
  await page.clock.fastForward(1000);
  await expect(getDigitKey(page)).toBeEnabled();
});

test('a restart does not end the lockout', async ({ app, page }) => {
  await app.completeOnboarding();
  await enterWrongPinFiveTimes(app);
  await expect(app.getText('Too many tries')).toBeVisible();

  await page.reload();
  await app.tapButton('parentHome.title');

  await expect(getDigitKey(page)).toBeDisabled();
});

test('going to the background locks the parents area', async ({ app }) => {
  await app.completeOnboarding();
  await app.openParentScreen('settings.title');

  await app.leaveAndReturn();

  await expect(app.getText('Enter your PIN')).toBeVisible();
});

test('leaving the parents area locks it', async ({ app }) => {
  await app.completeOnboarding();
  await app.openParentScreen('settings.title');
  await app.goBack(2);

  await app.tapButton('parentHome.title');

  await expect(app.getText('Enter your PIN')).toBeVisible();
});

test('a changed PIN replaces the old one', async ({ app }) => {
  await app.completeOnboarding();
  await app.openParentScreen('settings.title');
  await app.tapRow('pin.change');
  await app.enterPin('5678');
  await app.enterPin('5678');
  await expect(app.getText('Your new PIN is saved.')).toBeVisible();
  await app.leaveAndReturn();

  await app.enterPin('1234');
  await expect(app.getText('Wrong PIN. Please try again.')).toBeVisible();
  await app.enterPin('5678');

  await expect(app.getButton('parentHome.rate')).toBeVisible();
});

test('another account cannot reset the PIN', async ({ app }) => {
  await app.completeOnboarding();
  await app.signUp(createLogin());
  await openForgotPin(app);

  await app.submitSignIn(PAID_LOGIN);

  await expect(
    app.getText('This isn’t the account used on this device.'),
  ).toBeVisible();
});

test('a parent who forgot both PIN and password sets a new PIN', async ({
  app,
  page,
  mailInbox,
}) => {
  const { email, password } = createLogin();
  await app.completeOnboarding();
  await app.signUp({ email, password });
  await openForgotPin(app);

  await app.tapButton('account.forgotPassword');
  await app.getField('account.email').fill(` ${email.toUpperCase()} `);
  await app.tapButton('passwordReset.sendCode');
  await expect.poll(() => mailInbox.listMessages(email)).toHaveLength(1);
  const [{ text }] = await mailInbox.listMessages(email);
  await app.leaveAndReturn();
  await app.getField('passwordReset.code').fill(text.match(/\d{4} ?\d{4}/)[0]);
  await app.getField('account.newPassword').fill('another password');
  await app.tapButton('passwordReset.savePassword');
  await app.submitSignIn({ email, password: 'another password' });
  await app.enterPin('5678');
  await app.enterPin('5678');
  await expect(app.getText('Your new PIN is saved.')).toBeVisible();
  await page.reload();
  await app.openParentArea('5678');

  await expect(app.getButton('parentHome.rate')).toBeVisible();
});
