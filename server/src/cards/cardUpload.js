import { randomUUID } from 'node:crypto';
import { redactQuestion } from '../ask/questionText.js';
import { ApiError } from '../errors.js';
import { hasMedia, insertReadyMedia } from '../media/mediaQueries.js';
import {
  decodeUploadedAudio,
  decodeUploadedImage,
} from '../media/mediaUpload.js';
import { lockUndeletedCard } from './cardDeletion.js';
import {
  getCardState,
  insertOrClaimCard,
  updateCardMediaIds,
} from './cardQueries.js';

// RFC 3339 also allows leap seconds and years that Date and page cursors cannot represent.
function parseTimestamp(text, path) {
  const date = new Date(text);
  const year = date.getUTCFullYear();
  if (Number.isNaN(year) || year < 1970 || year > 9999) {
    throw new ApiError('invalid_request', {
      message: `${path}: must be a time in the years 1970 to 9999`,
    });
  }
  return date;
}

function parseCard(
  accountId,
  { id, title, body, terms, quiz, createdAt, question },
) {
  return {
    id,
    accountId,
    cardText: { title, body, terms, quiz },
    createdAt: parseTimestamp(createdAt, '/body/createdAt'),
    question: {
      ...question,
      text: redactQuestion(question.text),
      askedAt: parseTimestamp(question.askedAt, '/body/question/askedAt'),
    },
  };
}

/** Returns the card's media id. Media that the server holds, ready or pending, is kept. */
async function storeMissingMedia(transaction, cardId, mediaId, uploadedMedia) {
  if (!uploadedMedia || (await hasMedia(transaction, mediaId))) {
    return mediaId;
  }
  const id = randomUUID();
  await insertReadyMedia(transaction, { ...uploadedMedia, id, cardId });
  return id;
}

export async function uploadCard(database, accountId, upload) {
  const uploadedCard = parseCard(accountId, upload);
  const image = await decodeUploadedImage(upload.imageBase64);
  const audio = await decodeUploadedAudio(upload.audioBase64);

  return database.runTransaction(async transaction => {
    await lockUndeletedCard(transaction, accountId, upload.id);
    await insertOrClaimCard(transaction, uploadedCard);
    const { card } = await getCardState(transaction, accountId, upload.id);
    if (card.accountId !== accountId) {
      throw new ApiError('card_conflict');
    }
    const updatedCard = {
      ...card,
      imageMediaId: await storeMissingMedia(
        transaction,
        card.id,
        card.imageMediaId,
        image,
      ),
      audioMediaId: await storeMissingMedia(
        transaction,
        card.id,
        card.audioMediaId,
        audio,
      ),
    };
    await updateCardMediaIds(transaction, updatedCard);
    return updatedCard;
  });
}
