import { expect, test as baseTest } from '../support/fixtures';
import { AppDriver } from './appDriver';

export { expect };
export { AppDriver, createLogin, PAID_LOGIN } from './appDriver';

export const test = baseTest.extend({
  app: ({ page }, provideFixture) => provideFixture(new AppDriver(page)),
});
