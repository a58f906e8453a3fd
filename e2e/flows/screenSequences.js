import { expect } from '@playwright/test';
import { createLogin } from '../../test/app/testData';
import { ColoringDriver } from './coloringDriver';

// The longest name, the longest language and the longest cards.
const PROFILE = { language: 'de', childName: 'Maximiliane-Wilhelma', age: 12 };
const QUESTIONS = [
  'Warum haben Elefanten einen Rüssel?',
  'Wie fliegen Raketen?',
  'Woher kommen Schmetterlinge?',
];

async function visitOnboarding({ app, page }, inspectScreen) {
  await page.goto('/');
  await app.chooseLanguage(PROFILE.language);
  await inspectScreen('welcome');
  await app.tapButton('onboarding.start');
  await app.tapButton('common.next');
  await inspectScreen('child-errors');
  await app.fillChildProfile(PROFILE);
  await app.tapButton('common.next');
  await inspectScreen('pin');
  await app.enterPin();
  await app.enterPin();
  await inspectScreen('consent');
  await app.tapRow('privacy.title');
  await inspectScreen('privacy');
  await app.goBack();
  await app.tapButton('onboarding.skipConsent');
  await inspectScreen('home');
  await app.openSavedCards();
  await inspectScreen('shelf-empty');
  await app.tapButton('ask.title');
  await inspectScreen('ask-blocked');
  await app.tapButton('help.button');
  await inspectScreen('help');
}

async function visitChildScreens({ app, page }, inspectScreen) {
  await app.completeOnboarding(PROFILE);
  await app.tapButton('ask.title');
  await app.getControl('tab', 'ask.pick').tap();
  await inspectScreen('topics');
  await page.getByRole('button', { name: 'Natur' }).tap();
  await page.getByRole('radio').first().tap();
  await inspectScreen('picker');
  await app.getControl('tab', 'ask.type').tap();
  await app.getField('ask.fieldLabel').fill('Wie funktionieren Magnete?');
  await inspectScreen('type');
  const askRoutes = [];
  await page.route('**/ask', route => askRoutes.push(route));
  await app.tapButton('ask.send');
  await expect.poll(() => askRoutes.length).toBe(1);
  await inspectScreen('generating');
  await askRoutes[0].abort();
  await expect(app.getButton('common.retry')).toBeVisible();
  await inspectScreen('ask-failed');
  await page.unroute('**/ask');
  await app.goBack();
  await app.createCards(QUESTIONS);
  const savedCards = await app.openSavedCards();
  await inspectScreen('shelf');
  await savedCards.first().tap();
  await inspectScreen('card');
  await app.tapButton('card.color');
  await inspectScreen('card-locked');
}

async function visitPaidScreens({ app, page }, inspectScreen) {
  await app.completeOnboarding(PROFILE);
  await app.buySubscription();
  await inspectScreen('home');
  await app.askQuestion(QUESTIONS[2]);
  await app.getButton('quiz.title').scrollIntoViewIfNeeded();
  await inspectScreen('card');
  await app.tapButton('quiz.title');
  await inspectScreen('quiz');
  for (let itemIndex = 0; itemIndex < 3; itemIndex += 1) {
    await page.getByTestId('quiz-option').first().tap();
    await inspectScreen(`quiz-answer-${itemIndex}`);
    await app.tapButton('common.next');
  }
  await inspectScreen('quiz-score');
  await app.tapButton('common.done');
  await app.tapButton('flashcards.title');
  await inspectScreen('flashcard-front');
  await page.getByTestId('flashcard').tap();
  await inspectScreen('flashcard-back');
  await app.goBack();
  await new ColoringDriver(app).openPage();
  await inspectScreen('coloring');
}

async function visitParentScreens({ app }, inspectScreen) {
  await app.completeOnboarding(PROFILE);
  await app.createCards(QUESTIONS);
  await app.tapButton('parentHome.title');
  await app.enterPin('0000');
  await inspectScreen('pin-wrong');
  await app.enterPin();
  await inspectScreen('parent-home');
  for (const screenName of ['profile', 'subscription', 'settings']) {
    await app.tapRow(`${screenName}.title`);
    await inspectScreen(screenName);
    await app.goBack();
  }
  await app.tapRow('settings.title');
  await app.tapRow('consent.title');
  await inspectScreen('consent');
  await app.goBack();
  await app.tapRow('pin.change');
  await inspectScreen('change-pin');
  await app.goBack(2);
  await app.tapRow('history.title');
  await app.tapButton('history.deleteQuestion', { text: QUESTIONS[1] });
  await inspectScreen('deletion');
  await app.confirmDialog('history.delete');
  await inspectScreen('history');
  await app.getButton('history.viewCard').first().tap();
  await inspectScreen('card-review');
  await app.tapButton('report.title');
  await inspectScreen('report');
}

async function visitAccountScreens({ app, page }, inspectScreen) {
  const login = createLogin();
  await app.completeOnboarding(PROFILE);
  await app.tapButton('parentHome.title');
  await app.tapButton('forgotPin.title');
  await inspectScreen('forgot-pin-guest');
  await app.goBack();
  await app.enterPin();
  for (const screenName of ['history', 'account']) {
    await app.tapRow(`${screenName}.title`);
    await inspectScreen(`${screenName}-empty`);
    await app.goBack();
  }
  await app.goBack();
  await app.signUp(login);
  await app.openParentScreen('subscription.title');
  await app.getButton('subscription.buy').scrollIntoViewIfNeeded();
  await inspectScreen('purchase');
  await app.goBack();
  await app.tapRow('account.title');
  await inspectScreen('account');
  await app.tapRow('accountDeletion.title');
  await inspectScreen('account-deletion');
  await app.leaveAndReturn();
  await app.tapButton('forgotPin.title');
  await inspectScreen('forgot-pin');
  await app.tapButton('account.forgotPassword');
  await inspectScreen('reset-request');
  await app.getField('account.email').fill(login.email);
  await page.keyboard.press('Enter');
  await app.tapButton('passwordReset.savePassword');
  await inspectScreen('reset-errors');
}

/** Together these call inspectScreen(screenName) on every screen. */
export const SCREEN_SEQUENCES = {
  onboarding: visitOnboarding,
  child: visitChildScreens,
  paid: visitPaidScreens,
  parent: visitParentScreens,
  account: visitAccountScreens,
};
