import { AppRegistry, DevSettings, NativeModules } from 'react-native';

jest.mock('../src/App', () => ({ App: () => null }));
jest.mock('../src/services/nativeServices', () => ({
  createNativeServices: require('../test/fakeServices').createFakeServices,
}));
jest.mock('../src/services/notifications', () => ({
  registerBackgroundNotificationHandler: () => {},
}));

let appProps;
let handlersByMenuTitle;

beforeAll(() => {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({
    scriptURL: 'http://metro.wonderpip.test:8081/dev/index.bundle',
  });
  Object.assign(NativeModules.DevSettings, {
    addListener() {},
    removeListeners() {},
  });
  const addMenuItem = jest.spyOn(DevSettings, 'addMenuItem');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('./index');

  const [, getRootComponent] = registerComponent.mock.lastCall;
  appProps = getRootComponent()().props;
  handlersByMenuTitle = Object.fromEntries(addMenuItem.mock.calls);
});

it("uses the dev server on Metro's host", () => {
  expect(appProps.apiBaseUrl).toBe('http://metro.wonderpip.test:3000');
});

it('sets the fake billing outcome from the Dev Menu', async () => {
  handlersByMenuTitle['Fake billing: cancel']();

  expect(await appProps.services.billing.purchase('monthly')).toBeNull();
});
