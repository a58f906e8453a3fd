import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { createAiClient } from '../../src/ai/aiClient.js';

export function buildChatResponse(output, choiceOverrides) {
  const message = { content: JSON.stringify(output), refusal: null };
  return {
    body: { choices: [{ finish_reason: 'stop', message, ...choiceOverrides }] },
  };
}

/**
 * Starts a server, for the current test, that sends each { status, headers, body }
 * in turn and repeats the last one. Returns a client configured for it.
 */
export async function startScriptedService(responses, serviceOverrides) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const {
      status = 200,
      headers,
      body = '',
    } = responses[requests.length] ?? responses.at(-1);
    requests.push({
      url: request.url,
      headers: request.headers,
      body: JSON.parse((await text(request)) || 'null'),
    });
    response
      .writeHead(status, headers)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const origin = `http://127.0.0.1:${server.address().port}`;
  const service = { baseUrl: `${origin}/v1`, ...serviceOverrides };
  const aiClient = createAiClient({
    text: { model: 'text-model', ...service },
    moderation: { model: 'moderation-model', ...service },
    image: { model: 'image-model', ...service },
    speech: { model: 'speech-model', voice: 'calm', format: 'mp3', ...service },
  });
  return { aiClient, requests, origin };
}
