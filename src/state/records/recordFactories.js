import { parseMediaIds } from '../../utils/cardMedia';

export function createCardRecord(syncedCard, ownerId) {
  const { id, title, body, terms, quiz, createdAt, question } = syncedCard;
  return {
    id,
    questionId: question.id,
    ownerId,
    title,
    body,
    terms,
    quiz,
    language: question.language,
    ageAtAsk: question.ageAtAsk,
    createdAt,
    ...parseMediaIds(syncedCard),
    imageFileName: null,
    audioFileName: null,
    coloringPage: null,
    flashcardProgress: [],
  };
}

export function createAnsweredQuestion(card, { text, redactedText, askedAt }) {
  return {
    status: 'done',
    id: card.questionId,
    askedAt,
    cardId: card.id,
    ownerId: card.ownerId,
    text,
    redactedText,
    ageAtAsk: card.ageAtAsk,
    language: card.language,
    errorCode: null,
  };
}

/** pendingDeletionOwnerId is the account that may still hold cardId. */
export function createTombstone({ id, askedAt }, cardId, ownerId) {
  return {
    status: 'deleted',
    id,
    askedAt,
    cardId,
    pendingDeletionOwnerId: cardId === null ? null : ownerId,
  };
}
