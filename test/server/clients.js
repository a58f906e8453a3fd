async function sendRequest(method, url, body) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `${method} ${url} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response;
}

/** docs/safety.md lists the stages, outcomes and verdicts. */
export function createFakeAiClient(fakeAiUrl) {
  const controlUrl = `${fakeAiUrl}/control`;
  return {
    setStageBehavior: (stage, behavior) =>
      sendRequest('PUT', `${controlUrl}/stages/${stage}`, behavior),
    setQuestionVerdict: verdict =>
      sendRequest('PUT', `${controlUrl}/question-verdict`, { verdict }),
    resetBehavior: () => sendRequest('DELETE', controlUrl),
  };
}

export function createMailInboxClient(mailInboxUrl) {
  return {
    /** Returns `{ to, subject, text }` for each message, oldest first. */
    async listMessages(recipient) {
      const response = await sendRequest('GET', `${mailInboxUrl}/messages`);
      const messages = await response.json();
      return messages.filter(message => message.to === recipient);
    },
  };
}
