import { expect } from '@playwright/test';
import { LANGUAGE_NAMES } from '../../src/config/languages';
import { i18n } from '../../src/translations';
import { createLogin } from '../../test/app/testData';

export const PIN = '1234';
export const PAID_LOGIN = {
  email: 'paid@wonderpip.test',
  password: 'wonderpip-dev',
};

/** A page object for the whole app. Controls are found by translation key. */
export class AppDriver {
  constructor(page) {
    this.page = page;
    this.t = i18n.getFixedT('en');
  }

  getControl(role, key, values) {
    const name = this.t(key, values);
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(key, values) {
    return this.getControl('button', key, values);
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(key) {
    return this.page
      .getByLabel(this.t(key), { exact: true })
      .filter({ visible: true });
  }

  getCardPicture() {
    return this.page.getByRole('img', {
      name: this.t('card.picture', { title: '' }),
    });
  }

  tapButton(key, values) {
    return this.getButton(key, values).tap();
  }

  /** A row's accessible name continues with its detail text. */
  tapRow(key) {
    const name = new RegExp(`^${this.t(key)}(,|$)`);
    return this.page.getByRole('button', { name }).tap();
  }

  async confirmDialog(key) {
    const dialog = this.page.getByRole('dialog');
    await dialog.getByRole('button', { name: this.t(key), exact: true }).tap();
    await expect(dialog).toBeHidden();
  }

  async goBack(screenCount = 1) {
    for (let index = 0; index < screenCount; index += 1) {
      await this.tapButton('common.back');
    }
  }

  async enterPin(pin = PIN) {
    for (const digit of pin) {
      await this.page.getByRole('button', { name: digit, exact: true }).tap();
    }
  }

  async chooseLanguage(language) {
    const name = LANGUAGE_NAMES[language];
    await this.page.getByRole('radio', { name }).tap();
    this.t = i18n.getFixedT(language);
  }

  async fillChildProfile({ childName, age }) {
    await this.getField('profile.name').fill(childName);
    await this.getControl('radio', 'profile.ageInYears', { age }).tap();
  }

  async giveConsent() {
    await this.page.getByRole('checkbox').first().tap();
    await this.page.getByRole('checkbox').last().tap();
    await this.tapButton('consent.give');
  }

  async completeOnboarding({
    language = 'en',
    childName = 'Mia',
    age = 8,
    hasConsent = true,
  } = {}) {
    await this.page.goto('/');
    await this.chooseLanguage(language);
    await this.tapButton('onboarding.start');
    await this.fillChildProfile({ childName, age });
    await this.tapButton('common.next');
    await this.enterPin();
    await this.enterPin();
    if (hasConsent) {
      await this.giveConsent();
    } else {
      await this.tapButton('onboarding.skipConsent');
    }
    await expect(this.getButton('ask.title')).toBeVisible();
  }

  /** Starts on Kids Home and does not wait for the result. */
  async sendQuestion(question) {
    await this.tapButton('ask.title');
    await this.getControl('tab', 'ask.type').tap();
    await this.getField('ask.fieldLabel').fill(question);
    await this.tapButton('ask.send');
  }

  async waitForCompleteCard() {
    await expect(this.getCardPicture()).toBeVisible();
    await expect(this.getButton('card.play')).toBeVisible();
  }

  /** Starts on Kids Home and ends on the complete card. */
  async askQuestion(question) {
    await this.sendQuestion(question);
    await this.waitForCompleteCard();
  }

  /** Starts and ends on Kids Home. */
  async createCards(questions) {
    for (const question of questions) {
      await this.askQuestion(question);
      await this.tapButton('common.done');
    }
  }

  /** Opens the Shelf from Kids Home and returns its cards. */
  async openSavedCards() {
    await this.tapButton('savedCards.title');
    return this.page.getByTestId('saved-card');
  }

  async openParentArea(pin = PIN) {
    await this.tapButton('parentHome.title');
    await this.enterPin(pin);
  }

  async openParentScreen(key) {
    await this.openParentArea();
    await this.tapRow(key);
  }

  async submitSignIn({ email, password }) {
    await this.getField('account.email').fill(email);
    await this.getField('account.password').fill(password);
    await this.tapButton('account.signIn');
  }

  async waitForSync() {
    const status = this.t('account.syncStatus.succeeded');
    await expect(this.getText(status)).toBeVisible();
  }

  /** Starts and ends on Kids Home. */
  async signUp({ email, password }) {
    await this.openParentScreen('account.title');
    await this.getField('account.email').fill(email);
    await this.getField('account.newPassword').fill(password);
    await this.tapButton('account.signUp');
    await this.waitForSync();
    await this.goBack(2);
  }

  /** Starts and ends on Kids Home. */
  async signIn(login) {
    await this.openParentScreen('account.title');
    await this.getControl('tab', 'account.signIn').tap();
    await this.submitSignIn(login);
    await this.waitForSync();
    await this.goBack(2);
  }

  /** Starts and ends on Kids Home, with a new paid account. */
  async buySubscription() {
    await this.signUp(createLogin());
    await this.openParentScreen('subscription.title');
    await this.tapButton('subscription.buy');
    await expect(this.getText(this.t('subscription.thanks'))).toBeVisible();
    await this.goBack(2);
  }

  /** react-native-web derives AppState from the document's visibility. */
  async leaveAndReturn() {
    for (const visibilityState of ['hidden', 'visible']) {
      await this.page.evaluate(value => {
        Object.defineProperty(document, 'visibilityState', {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      }, visibilityState);
    }
  }
}
