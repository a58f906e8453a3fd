/** @typedef {import('./generated/schema').components['schemas']} Schemas */

export function createApi({ sendRequest, downloadFile }) {
  // A parent's explicit account, subscription and deletion requests.
  function sendParentRequest(config) {
    return sendRequest({ ...config, requiresConsent: false });
  }

  function sendAuthRequest(url, data) {
    return sendParentRequest({ method: 'POST', url, data, token: null });
  }

  return {
    /** @type {(data: Schemas['AskRequest'], userId: string | null) => Promise<Schemas['AskResponse']>} */
    askQuestion: (data, userId) =>
      sendRequest({ method: 'POST', url: '/ask', data, userId }),

    /** @returns {Promise<Schemas['Quota']>} */
    getQuota: params => sendRequest({ url: '/quota', params }),

    downloadMedia: (mediaId, fileName) =>
      downloadFile({ url: `/media/${mediaId}`, fileName }),

    /** @returns {Promise<Schemas['Session']>} */
    signUp: credentials => sendAuthRequest('/auth/sign-up', credentials),

    /** @returns {Promise<Schemas['Session']>} */
    signIn: credentials => sendAuthRequest('/auth/sign-in', credentials),

    signOut: token =>
      sendParentRequest({ method: 'POST', url: '/auth/sign-out', token }),

    requestPasswordReset: data => sendAuthRequest('/auth/password-reset', data),

    confirmPasswordReset: data =>
      sendAuthRequest('/auth/password-reset/confirm', data),

    /** @returns {Promise<Schemas['Account']>} */
    getAccount: () => sendRequest({ url: '/account' }),

    deleteAccount: data =>
      sendParentRequest({ method: 'DELETE', url: '/account', data }),

    /** @returns {Promise<Schemas['CardIds']>} */
    listCardIds: () => sendRequest({ url: '/cards/ids' }),

    /** @returns {Promise<Schemas['CardPage']>} */
    listCards: (cardIds, userId) =>
      sendRequest({
        url: '/cards',
        params: { ids: cardIds.join(',') },
        userId,
      }),

    /** @type {(data: Schemas['CardUpload'], userId: string) => Promise<Schemas['SyncedCard']>} */
    uploadCard: (data, userId) =>
      sendRequest({ method: 'POST', url: '/cards', data, userId }),

    deleteCard: (cardId, userId) =>
      sendParentRequest({ method: 'DELETE', url: `/cards/${cardId}`, userId }),

    /** @returns {Promise<Schemas['Account']>} */
    submitReceipt: data =>
      sendParentRequest({ method: 'PUT', url: '/subscription', data }),

    /** @param {Schemas['Report']} data */
    reportCard: data =>
      sendRequest({ method: 'POST', url: '/reports', data, token: null }),

    /** @param {Schemas['EventBatch']} data */
    sendEvents: data =>
      sendRequest({ method: 'POST', url: '/events', data, token: null }),
  };
}
