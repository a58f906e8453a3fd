import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { createApi } from './endpoints';
import { createHttpClient } from './httpClient';

const mockServer = new MockAdapter(axios);

function createTestApi(overrides) {
  const options = {
    baseUrl: 'https://api.example',
    fileStorage: { downloadFile: jest.fn(async () => ({ statusCode: 401 })) },
    hasConsent: () => true,
    getUserId: jest.fn(() => 'user-1'),
    getSessionToken: jest.fn(() => 'token-1'),
    onSessionExpired: jest.fn(),
    ...overrides,
  };
  return { api: createApi(createHttpClient(options)), ...options };
}

afterEach(() => mockServer.reset());

it.each([
  'askQuestion',
  'getQuota',
  'getAccount',
  'listCardIds',
  'listCards',
  'uploadCard',
  'downloadMedia',
  'reportCard',
  'sendEvents',
])('sends no %s request without consent', async operation => {
  const { api, fileStorage } = createTestApi({ hasConsent: () => false });

  await expect(api[operation]([])).rejects.toMatchObject({
    code: 'consent_required',
  });
  expect(mockServer.history).toHaveLength(0);
  expect(fileStorage.downloadFile).not.toHaveBeenCalled();
});

it.each(['signUp', 'signIn', 'deleteAccount', 'deleteCard', 'submitReceipt'])(
  "sends a parent's %s request without consent",
  async operation => {
    mockServer.onAny().reply(200);
    const { api } = createTestApi({ hasConsent: () => false });

    await api[operation]({});

    expect(mockServer.history).toHaveLength(1);
  },
);

it.each([
  ['askQuestion', 'Bearer token-1'],
  ['sendEvents', undefined],
  ['reportCard', undefined],
])('gives %s the Authorization header %s', async (operation, expected) => {
  mockServer.onAny().reply(200);

  await createTestApi().api[operation]({});

  expect(mockServer.history[0].headers.Authorization).toBe(expected);
});

it.each([
  [429, { error: { code: 'rate_limited', message: '' } }, 'rate_limited'],
  [502, '<html>Bad gateway</html>', 'service_unavailable'],
])('converts HTTP %i to an error code', async (status, body, code) => {
  mockServer.onAny().reply(status, body);

  await expect(createTestApi().api.getAccount()).rejects.toMatchObject({
    code,
  });
});

it('reports a network error as unreachable', async () => {
  mockServer.onAny().networkError();

  await expect(createTestApi().api.getAccount()).rejects.toMatchObject({
    code: 'unreachable',
  });
});

it('expires the session when a download is unauthorized', async () => {
  const { api, onSessionExpired } = createTestApi();

  await expect(api.downloadMedia('media-1', 'file')).rejects.toThrow('401');

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

it('discards a response that arrives after the account changed', async () => {
  const { api, getUserId } = createTestApi();
  mockServer.onAny().reply(() => {
    getUserId.mockReturnValue('user-2');
    return [200, {}];
  });

  await expect(api.getAccount()).rejects.toMatchObject({
    code: 'account_changed',
  });
});

it.each(['askQuestion', 'listCards', 'uploadCard', 'deleteCard'])(
  "sends no %s request with another account's token",
  async operation => {
    const { api } = createTestApi();

    await expect(api[operation]([], 'user-2')).rejects.toMatchObject({
      code: 'account_changed',
    });
    expect(mockServer.history).toHaveLength(0);
  },
);

it('keeps a new session when the previous token is refused', async () => {
  const { api, getSessionToken, onSessionExpired } = createTestApi();
  mockServer.onAny().reply(() => {
    getSessionToken.mockReturnValue('token-2');
    return [401, { error: { code: 'invalid_token', message: 'Revoked' } }];
  });

  await expect(api.getAccount()).rejects.toThrow('Revoked');

  expect(onSessionExpired).not.toHaveBeenCalled();
});

it('accepts a sign-in during which the previous token expired', async () => {
  const { api, getSessionToken } = createTestApi();
  mockServer.onAny().reply(() => {
    getSessionToken.mockReturnValue(null);
    return [200, { token: 'token-2' }];
  });

  expect(await api.signIn({})).toEqual({ token: 'token-2' });
});
