import { generateAnswer } from '../ai/answerPipeline.js';
import { createCardDraft } from '../cards/cardDraft.js';
import { findCatalogEntry } from '../catalog/catalog.js';
import { cacheCatalogDraft } from '../catalog/catalogCache.js';
import { findCatalogContent } from '../catalog/catalogQueries.js';
import { ApiError } from '../errors.js';

async function translateAiFailure(aiCall, signal) {
  try {
    return await aiCall;
  } catch (error) {
    signal.throwIfAborted();
    throw new ApiError('generation_failed', { cause: error });
  }
}

async function generateDraft({ aiClient }, prompt, signal) {
  const answer = await translateAiFailure(
    generateAnswer(aiClient, { ...prompt, signal }),
    signal,
  );
  return answer.status === 'ok'
    ? { status: 'ok', ...createCardDraft(answer.cardText, prompt.age) }
    : { status: 'rejected', reason: answer.reason };
}

async function resolveCatalogAnswer(dependencies, entry, signal) {
  let content = await findCatalogContent(dependencies.database, entry);
  if (!content) {
    const draft = await generateDraft(dependencies, entry.prompt, signal);
    if (draft.status === 'rejected') {
      return draft;
    }
    content = await cacheCatalogDraft(dependencies, entry, draft);
  }
  return { status: 'ok', content, pendingMedia: [] };
}

async function resolveTypedAnswer(dependencies, prompt, { installId, signal }) {
  const { aiClient, rateLimiters } = dependencies;
  const limitError =
    await rateLimiters.rejectionsPerInstall.findLimitError(installId);
  if (limitError) {
    // A child in danger must reach the help screen whatever was asked before.
    const verdict = await translateAiFailure(
      aiClient.moderateQuestion({ ...prompt, signal }),
      signal,
    );
    if (verdict === 'needs_support') {
      return { status: 'rejected', reason: verdict };
    }
    throw limitError;
  }

  const draft = await generateDraft(dependencies, prompt, signal);
  if (draft.status === 'rejected' && draft.reason !== 'needs_support') {
    await rateLimiters.rejectionsPerInstall.addPoints(installId);
  }
  return draft;
}

/**
 * Answers from the catalog cache or the AI services. Returns
 * { status: 'ok', content, pendingMedia } or { status: 'rejected', reason }.
 */
export function resolveAnswer(dependencies, request) {
  const { text, ageAtAsk, language } = request.question;
  const prompt = { question: text, age: ageAtAsk, language };
  const catalogEntry = findCatalogEntry(prompt);
  return catalogEntry
    ? resolveCatalogAnswer(dependencies, catalogEntry, request.signal)
    : resolveTypedAnswer(dependencies, prompt, request);
}
