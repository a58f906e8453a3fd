import { afterAll, afterEach } from 'vitest';
import { startFakeAiService } from '../../dev/ai/fakeAiService.js';
import { createAiClient } from '../../src/ai/aiClient.js';

export const FAILURE_OUTCOMES = [
  'fail',
  'reset',
  'truncate',
  'corrupt',
  'huge',
  'empty',
];

/** Starts a fake AI service for the current file and resets it after each test. */
export async function setUpFakeAi({ media = 'minimal' } = {}) {
  const fakeAiService = await startFakeAiService({ media });
  afterEach(() => fakeAiService.reset());
  afterAll(() => fakeAiService.close());

  function getRequestedStages() {
    return fakeAiService.requests.map(({ stage }) => stage);
  }

  /** Returns a signal that times out when stage receives a request. */
  function simulateTimeout(stage) {
    fakeAiService.setStageBehavior(stage, { outcome: 'hang' });
    const controller = new AbortController();
    const interval = setInterval(() => {
      if (getRequestedStages().includes(stage)) {
        clearInterval(interval);
        controller.abort(new DOMException('Timed out', 'TimeoutError'));
      }
    }, 5);
    return controller.signal;
  }

  return {
    fakeAiService,
    aiClient: createAiClient(fakeAiService.aiConfig),
    getRequestedStages,
    simulateTimeout,
  };
}
