import pRetry from 'p-retry';
import { getAgeBand } from './ageBands.js';
import { AiResponseError, catchRefusal } from './aiErrors.js';
import { buildCardText } from './cardText.js';
import {
  requestImage,
  requestSpeech,
  requestStructuredOutput,
} from './endpoints.js';
import { buildCardTextPrompt, buildImagePrompt } from './generationPrompts.js';
import {
  buildImageModerationPrompt,
  buildQuestionModerationPrompt,
  buildTextModerationPrompt,
} from './moderationPrompts.js';

// A service learns the age band, never the exact age.
function serializeUserContent({ age, ...fields }) {
  return JSON.stringify({ ...fields, ageBand: getAgeBand(age).id });
}

/**
 * Each of services.text, .moderation, .image and .speech is { baseUrl, model,
 * apiKey }; speech also has { voice, format }. When a service refuses, the
 * moderate methods return 'unsafe' and the generate methods throw
 * AiRefusalError. An aborted call rejects with signal.reason.
 */
export function createAiClient(services) {
  async function requestVerdict(request) {
    const { verdict } = await catchRefusal(
      requestStructuredOutput(services.moderation, request),
      { verdict: 'unsafe' },
    );
    return verdict;
  }

  return {
    moderateQuestion({ question, age, language, signal }) {
      return requestVerdict({
        stage: 'question_moderation',
        systemPrompt: buildQuestionModerationPrompt(getAgeBand(age)),
        userContent: serializeUserContent({ question, age, language }),
        signal,
      });
    },

    generateCardText({ question, age, language, signal }) {
      const ageBand = getAgeBand(age);
      const request = {
        stage: 'card_text',
        systemPrompt: buildCardTextPrompt(ageBand, language),
        userContent: serializeUserContent({ question, age, language }),
        signal,
      };
      return pRetry(
        async () => {
          const output = await requestStructuredOutput(services.text, request);
          return buildCardText(output, ageBand);
        },
        {
          retries: 1,
          minTimeout: 0,
          shouldRetry: ({ error }) => error instanceof AiResponseError,
        },
      );
    },

    moderateCardText({ cardText, age, language, signal }) {
      return requestVerdict({
        stage: 'text_moderation',
        systemPrompt: buildTextModerationPrompt(getAgeBand(age)),
        userContent: serializeUserContent({ card: cardText, age, language }),
        signal,
      });
    },

    generateImage({ imagePrompt, signal }) {
      return requestImage(services.image, {
        prompt: buildImagePrompt(imagePrompt),
        signal,
      });
    },

    /** imageBytes is a JPEG. */
    moderateImage({ imageBytes, age, signal }) {
      const url = `data:image/jpeg;base64,${imageBytes.toString('base64')}`;
      return requestVerdict({
        stage: 'image_moderation',
        systemPrompt: buildImageModerationPrompt(getAgeBand(age)),
        userContent: [
          { type: 'text', text: 'Classify this picture.' },
          { type: 'image_url', image_url: { url } },
        ],
        signal,
      });
    },

    // The protocol has no language parameter: the service infers it from text.
    generateSpeech({ text, signal }) {
      return requestSpeech(services.speech, { text, signal });
    },
  };
}
