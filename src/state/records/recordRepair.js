import { parseCardId } from '../../storage/cardFiles';
import { createAnsweredQuestion } from './recordFactories';

function clearMissingFileNames(card, fileNameSet) {
  const { imageFileName, audioFileName, coloringPage } = card;
  return {
    ...card,
    imageFileName: fileNameSet.has(imageFileName) ? imageFileName : null,
    audioFileName: fileNameSet.has(audioFileName) ? audioFileName : null,
    coloringPage: fileNameSet.has(coloringPage?.renderedFileName)
      ? coloringPage
      : null,
  };
}

// A download or a drawing can finish after its card's erasure.
function listDeletedCardIdsWithFiles(questions, fileNames) {
  const cardIdSet = new Set(fileNames.map(parseCardId));
  return questions
    .filter(
      ({ status, cardId }) => status === 'deleted' && cardIdSet.has(cardId),
    )
    .map(tombstone => tombstone.cardId);
}

/**
 * Makes stored records consistent after a kill or file damage:
 * - a deleted card that still has a record or a file is in deletedCardIds;
 * - a missing media file becomes pending, so it is downloaded again;
 * - a card without an answered question gets one, so History can delete it.
 */
export function repairRecords({ storedCards, storedQuestions, fileNames }) {
  const fileNameSet = new Set(fileNames);
  const questionsById = new Map(
    storedQuestions.map(question => [question.id, question]),
  );
  const cards = [];
  const deletedCardIds = listDeletedCardIdsWithFiles(
    storedQuestions,
    fileNames,
  );

  for (const card of storedCards) {
    const question = questionsById.get(card.questionId) ?? {
      text: card.title,
      redactedText: card.title,
      askedAt: card.createdAt,
    };
    if (question.status === 'deleted') {
      deletedCardIds.push(card.id);
    } else {
      cards.push(clearMissingFileNames(card, fileNameSet));
      questionsById.set(
        card.questionId,
        createAnsweredQuestion(card, question),
      );
    }
  }
  const questions = Array.from(questionsById.values());
  return { cards, questions, deletedCardIds };
}
