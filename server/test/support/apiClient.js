import supertest from 'supertest';
import { assertResponseMatchesContract } from './openApiContract.js';
import { waitUntil } from './polling.js';
import {
  buildAskBody,
  buildCardUpload,
  CREDENTIALS,
  INSTALL_ID,
  TODAY,
} from './requestBodies.js';

/** Returns a client that checks every response against openapi.yaml. Without `session` it is a guest. */
export function createApiClient(baseUrl, session = {}) {
  async function sendRequest(method, path, body, headers = {}) {
    const request = supertest(baseUrl)[method](path);
    const response = await request
      .set(session.token ? { Authorization: `Bearer ${session.token}` } : {})
      .set(headers)
      .send(body);
    assertResponseMatchesContract(method, path, response);
    return response;
  }

  async function getBody(path) {
    const response = await sendRequest('get', path);
    return response.body;
  }

  function postQuestion(overrides, headers) {
    return sendRequest('post', '/ask', buildAskBody(overrides), headers);
  }

  async function createCard(overrides) {
    const { body } = await postQuestion(overrides);
    if (!body.card) {
      throw new Error(`POST /ask returned no card: ${JSON.stringify(body)}`);
    }
    return body.card;
  }

  function getMedia(mediaUrl) {
    return sendRequest('get', new URL(mediaUrl).pathname);
  }

  function signUp(overrides) {
    return sendRequest('post', '/auth/sign-up', {
      ...CREDENTIALS,
      ...overrides,
    });
  }

  return {
    baseUrl,
    session,
    sendRequest,
    postQuestion,
    createCard,
    getMedia,
    signUp,
    signIn: overrides =>
      sendRequest('post', '/auth/sign-in', { ...CREDENTIALS, ...overrides }),
    requestPasswordReset: overrides =>
      sendRequest('post', '/auth/password-reset', {
        email: CREDENTIALS.email,
        ...overrides,
      }),
    deleteAccount: (password = CREDENTIALS.password) =>
      sendRequest('delete', '/account', { password }),
    uploadCard: overrides =>
      sendRequest('post', '/cards', buildCardUpload(overrides)),
    deleteCard: cardId => sendRequest('delete', `/cards/${cardId}`),
    submitReceipt: receipt => sendRequest('put', '/subscription', { receipt }),
    getAccount: () => getBody('/account'),
    getQuota: (localDate = TODAY) =>
      getBody(`/quota?installId=${INSTALL_ID}&localDate=${localDate}`),
    listCards: (query = '') => getBody(`/cards?${query}`),
    listCardIds: () => getBody('/cards/ids'),

    async createCards(cardCount, overrides) {
      for (let index = 0; index < cardCount; index += 1) {
        await createCard(overrides);
      }
    },

    /** Sends a guest's question, and returns a function that closes its connection. */
    startQuestion(overrides) {
      const request = supertest(baseUrl)
        .post('/ask')
        .send(buildAskBody(overrides));
      request.end(() => {});
      return () => {
        request.abort();
      };
    },

    /** Returns the first response that is not 202. */
    waitForMedia(mediaUrl) {
      return waitUntil(async () => {
        const response = await getMedia(mediaUrl);
        return response.status !== 202 && response;
      });
    },

    /** Returns a client for a new account. */
    async createAccountClient(overrides) {
      const { body } = await signUp(overrides);
      return createApiClient(baseUrl, body);
    },
  };
}

/** Returns, for example, '404 not_found'. */
export function getErrorSummary(response) {
  return `${response.status} ${response.body.error?.code}`;
}

export function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(
    Array.from({ length: requestCount }, (_item, index) => sendRequest(index)),
  );
}
