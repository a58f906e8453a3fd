import { expect, test as baseTest } from '../support/fixtures';
import { AppDriver } from './appDriver';

export { expect };
export { createLogin } from '../../test/app/testData';
export { AppDriver, PAID_LOGIN } from './appDriver';

export const test = baseTest.extend({
  app: ({ page }, provideFixture) => provideFixture(new AppDriver(page)),
});
