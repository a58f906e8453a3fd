import { str } from 'envalid';
import { defineHttpUrl, readEnvironment } from './environment.js';

function defineService(prefix) {
  return {
    [`${prefix}_BASE_URL`]: defineHttpUrl(),
    [`${prefix}_MODEL`]: str(),
    [`${prefix}_API_KEY`]: str({ default: undefined }),
  };
}

export const AI_VALIDATORS = {
  ...defineService('AI_TEXT'),
  ...defineService('AI_MODERATION'),
  ...defineService('AI_IMAGE'),
  ...defineService('AI_SPEECH'),
  AI_SPEECH_VOICE: str(),
  AI_SPEECH_FORMAT: str({ choices: ['mp3', 'wav'], default: 'mp3' }),
};

function getServiceConfig(variables, prefix) {
  return {
    baseUrl: variables[`${prefix}_BASE_URL`],
    model: variables[`${prefix}_MODEL`],
    apiKey: variables[`${prefix}_API_KEY`],
  };
}

/** Returns the argument of createAiClient. Reads only the AI_* variables. */
export function loadAiConfig(environment) {
  const variables = readEnvironment(environment, AI_VALIDATORS);
  return {
    text: getServiceConfig(variables, 'AI_TEXT'),
    moderation: getServiceConfig(variables, 'AI_MODERATION'),
    image: getServiceConfig(variables, 'AI_IMAGE'),
    speech: {
      ...getServiceConfig(variables, 'AI_SPEECH'),
      voice: variables.AI_SPEECH_VOICE,
      format: variables.AI_SPEECH_FORMAT,
    },
  };
}
