import { readFile } from 'node:fs/promises';
import { expect, test } from './flows';

test('after a switch to German, the interface and the answer are German', async ({
  app,
  page,
}) => {
  await app.completeOnboarding();
  await app.openParentScreen('settings.title');

  await app.chooseLanguage('de');
  await app.goBack(2);
  await app.askQuestion('Warum ist der Himmel blau?');

  await expect(page.getByTestId('card-body')).toContainText('Himmel');
  await expect(page.getByRole('button', { name: 'Fertig' })).toBeVisible();
});

test('a new name appears in the greeting at once', async ({ app }) => {
  await app.completeOnboarding();
  await app.openParentScreen('profile.title');

  await app.fillChildProfile({ childName: '  <b>Zoë</b> 🦊 ', age: 9 });
  await app.tapButton('profile.save');
  await app.goBack(2);

  await expect(app.getText('Hello, <b>Zoë</b> 🦊!')).toBeVisible();
});

test('leaving an unsaved profile asks first, and Discard keeps the old name', async ({
  app,
}) => {
  await app.completeOnboarding({ childName: 'Mia' });
  await app.openParentScreen('profile.title');
  await app.fillChildProfile({ childName: 'Zoë', age: 9 });

  await app.goBack();
  await app.confirmDialog('profile.discard');

  await expect(app.getText('Mia, 8 years')).toBeVisible();
});

test('consent given in Settings allows asking', async ({ app, page }) => {
  await app.completeOnboarding({ hasConsent: false });
  await app.openParentScreen('settings.title');

  await app.tapRow('consent.title');
  await app.giveConsent();
  await app.goBack(3);
  await app.sendQuestion('Why is the sky blue?');

  await expect(page.getByTestId('card-body')).toBeVisible();
});

test('consent withdrawn in Settings blocks asking', async ({ app }) => {
  await app.completeOnboarding();
  await app.openParentScreen('settings.title');

  await app.tapRow('consent.title');
  await app.tapButton('consent.withdraw');
  await app.confirmDialog('consent.withdraw');
  await app.goBack(3);
  await app.tapButton('ask.title');

  await expect(app.getText('A grown-up needs to say yes first')).toBeVisible();
});

test('the export holds the question and its card', async ({ app, page }) => {
  await app.completeOnboarding();
  await app.askQuestion('why is the sky blue');
  const body = await page.getByTestId('card-body').innerText();
  await app.tapButton('common.done');
  await app.openParentScreen('settings.title');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tapRow('settings.export'),
  ]);

  const contents = await readFile(await download.path(), 'utf8');
  expect(contents).toContain('why is the sky blue');
  expect(contents).toContain(body.replace(/\s+/g, ' '));
});

test.describe('reminders', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('after two reminders this week, none is scheduled before next Monday', async ({
    app,
    device,
    page,
  }) => {
    async function getFirstScheduledTime() {
      const [notification] = await device.getScheduledNotifications();
      return notification && new Date(notification.timestamp).toISOString();
    }
    await page.clock.install({ time: '2027-03-01T10:00:00+01:00' });
    await app.completeOnboarding();
    await app.openParentScreen('settings.title');
    const reminderSwitch = app.getControl('switch', 'settings.reminders');
    await reminderSwitch.click();
    await expect.poll(getFirstScheduledTime).toBe('2027-03-03T14:30:00.000Z');

    await page.clock.setSystemTime('2027-03-06T16:00:00+01:00');
    await reminderSwitch.click();
    await expect.poll(getFirstScheduledTime).toBeUndefined();
    await reminderSwitch.click();

    await expect.poll(getFirstScheduledTime).toBe('2027-03-10T14:30:00.000Z');
  });

  test('a denied permission turns the switch off with a note', async ({
    app,
    device,
    page,
  }) => {
    await app.completeOnboarding();
    await device.setNotificationPermission('denied');
    await app.openParentScreen('settings.title');

    await app.getControl('switch', 'settings.reminders').click();

    await expect(page.getByText('Reminders are off because')).toBeVisible();
    await expect(
      app.getControl('switch', 'settings.reminders'),
    ).not.toBeChecked();
  });
});
