import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import express from 'express';
import { z } from 'zod';
import { STRUCTURED_OUTPUT_SCHEMAS } from '../../src/ai/responseSchemas.js';
import { loadAiConfig } from '../../src/config/index.js';
import { MEDIA_SOURCE_FACTORIES } from './mediaSources.js';
import { OUTCOME_HANDLERS } from './outcomes.js';
import { createStages } from './stages.js';

const HOST = '127.0.0.1';
// The benchmark opens more connections at once than the default of 511.
const CONNECTION_BACKLOG = 4096;

const chatStageSchema = z.enum(Object.keys(STRUCTURED_OUTPUT_SCHEMAS));
const stageSchema = z.enum([...chatStageSchema.options, 'image', 'speech']);
const verdictSchema =
  STRUCTURED_OUTPUT_SCHEMAS.question_moderation.shape.verdict;
const behaviorSchema = z.strictObject({
  delayMs: z.number().nonnegative().default(0),
  outcome: z.enum(Object.keys(OUTCOME_HANDLERS)).default('ok'),
  requestCount: z.int().positive().default(Infinity),
});

function createSettings() {
  const behaviors = new Map();
  const resumptions = new Map();
  let questionVerdict = 'allow';
  return {
    getQuestionVerdict: () => questionVerdict,
    setQuestionVerdict(verdict) {
      questionVerdict = verdictSchema.parse(verdict);
    },
    setStageBehavior(stage, behavior) {
      behaviors.set(stageSchema.parse(stage), behaviorSchema.parse(behavior));
    },
    consumeStageBehavior(stage) {
      const behavior = behaviors.get(stage) ?? behaviorSchema.parse({});
      behavior.requestCount -= 1;
      if (behavior.requestCount === 0) {
        behaviors.delete(stage);
      }
      return behavior;
    },
    /** Holds the responses of stage until the returned function is called. */
    pauseStage(stage) {
      const controller = new AbortController();
      resumptions.set(
        stageSchema.parse(stage),
        once(controller.signal, 'abort'),
      );
      return () => controller.abort();
    },
    waitUntilResumed: stage => resumptions.get(stage),
    reset() {
      behaviors.clear();
      resumptions.clear();
      questionVerdict = 'allow';
    },
  };
}

function createProtocolRouter({ settings, stages, requests }) {
  async function handleRequest(stage, { headers, body }, response) {
    const loggedRequest = { stage, headers, body, isAborted: false };
    requests.push(loggedRequest);
    response.on('close', () => {
      loggedRequest.isAborted = !response.writableFinished;
    });
    const { delayMs, outcome } = settings.consumeStageBehavior(stage);
    await sleep(delayMs, null, { ref: false });
    await settings.waitUntilResumed(stage);
    if (!loggedRequest.isAborted) {
      await OUTCOME_HANDLERS[outcome](response, stages[stage], body);
    }
  }

  return express
    .Router()
    .post('/chat/completions', (request, response) => {
      const schemaName = request.body?.response_format?.json_schema?.name;
      return handleRequest(
        chatStageSchema.parse(schemaName),
        request,
        response,
      );
    })
    .post('/images/generations', (request, response) =>
      handleRequest('image', request, response),
    )
    .post('/audio/speech', (request, response) =>
      handleRequest('speech', request, response),
    );
}

function createControlRouter(controls) {
  return express
    .Router()
    .put('/stages/:stage', (request, response) => {
      controls.setStageBehavior(request.params.stage, request.body);
      response.sendStatus(204);
    })
    .put('/question-verdict', (request, response) => {
      controls.setQuestionVerdict(request.body?.verdict);
      response.sendStatus(204);
    })
    .delete('/', (request, response) => {
      controls.reset();
      response.sendStatus(204);
    });
}

function handleValidationError(error, request, response, next) {
  if (error instanceof z.ZodError) {
    response.status(400).json({ error: { message: z.prettifyError(error) } });
  } else {
    next(error);
  }
}

function buildEnvironment(baseUrl) {
  return {
    AI_TEXT_BASE_URL: baseUrl,
    AI_TEXT_MODEL: 'fake-text',
    AI_MODERATION_BASE_URL: baseUrl,
    AI_MODERATION_MODEL: 'fake-moderation',
    AI_IMAGE_BASE_URL: baseUrl,
    AI_IMAGE_MODEL: 'fake-image',
    AI_SPEECH_BASE_URL: baseUrl,
    AI_SPEECH_MODEL: 'fake-speech',
    AI_SPEECH_VOICE: 'fake-voice',
  };
}

/** docs/safety.md lists the stages, the outcomes and the control routes. */
export async function startFakeAiService({
  port = 0,
  media = 'realistic',
} = {}) {
  const requests = [];
  const settings = createSettings();
  const stages = createStages({
    mediaSource: await MEDIA_SOURCE_FACTORIES[media](),
    getQuestionVerdict: settings.getQuestionVerdict,
  });
  const controls = {
    setQuestionVerdict: settings.setQuestionVerdict,
    setStageBehavior: settings.setStageBehavior,
    pauseStage: settings.pauseStage,
    reset() {
      settings.reset();
      requests.length = 0;
    },
  };

  const server = express()
    .disable('etag')
    .use(express.json({ limit: '10mb' }))
    .use('/v1', createProtocolRouter({ settings, stages, requests }))
    .use('/control', createControlRouter(controls))
    .use(handleValidationError)
    .listen(port, HOST, CONNECTION_BACKLOG);
  await once(server, 'listening');

  const baseUrl = `http://${HOST}:${server.address().port}/v1`;
  const environment = buildEnvironment(baseUrl);
  return {
    ...controls,
    baseUrl,
    environment,
    aiConfig: loadAiConfig(environment),
    requests,
    close() {
      return new Promise(resolve => {
        server.close(resolve);
        server.closeAllConnections();
      });
    },
  };
}
