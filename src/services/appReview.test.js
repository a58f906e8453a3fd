import { NativeModules } from 'react-native';
import { appReview } from './appReview';
import { mockPlatform } from './testDoubles/platform';

jest.mock('react-native-in-app-review', () => {
  Object.assign(require('react-native').NativeModules, {
    InAppReviewModule: { show: jest.fn() },
    RNInAppReviewIOS: { requestReview: jest.fn() },
  });
  return jest.requireActual('react-native-in-app-review');
});

function mockNativeRequest(platform) {
  mockPlatform(platform);
  return platform === 'ios'
    ? NativeModules.RNInAppReviewIOS.requestReview
    : NativeModules.InAppReviewModule.show;
}

it.each([
  ['android', true],
  ['ios', 'true'],
])('resolves when %s returns %j', async (platform, result) => {
  mockNativeRequest(platform).mockResolvedValue(result);

  await expect(appReview.requestReview()).resolves.toBeUndefined();
});

it.each([
  ['android', 'GOOGLE_SERVICES_NOT_AVAILABLE'],
  ['ios', "SCENE_DOESN'T_EXIST"],
])('rejects when %s reports %s', async (platform, message) => {
  mockNativeRequest(platform).mockRejectedValue(new Error(message));

  await expect(appReview.requestReview()).rejects.toThrow(message);
});

it('rejects when the Android flow completes unsuccessfully', async () => {
  mockNativeRequest('android').mockResolvedValue(false);

  await expect(appReview.requestReview()).rejects.toThrow(
    'The in-app review flow failed',
  );
});
