import {
  deleteCardFiles,
  getDownloadFileName,
  getMediaFileName,
} from '../../storage/cardFiles';
import { splitIntoBatches } from '../../utils/arrays';
import { listPendingMediaKinds, MEDIA_FIELDS } from '../../utils/cardMedia';
import { waitForDelay } from '../../utils/timers';
import { selectUserId } from '../account/accountSlice';
import { selectIsSessionExpired } from '../account/sessionSlice';
import { selectCardById, selectCardsNewestFirst } from '../cards/cardsSlice';
import { updateCards } from '../cards/cardThunks';
import { selectIsOnline } from '../device/deviceSlice';
import { selectHasConsent } from '../profile/profileSlice';
import {
  downloadsEnded,
  downloadsStarted,
  selectIsDownloadingMedia,
} from './mediaSlice';

const CARDS_PER_BATCH = 8;
const POLL_INTERVAL_MS = 1000;
const MAX_POLL_COUNT = 300;
const MAX_FAILURE_COUNT = 3;

// Another account's media is 404, which would be stored as a final failure.
function selectCanDownloadMedia(state, cardId) {
  const card = selectCardById(state, cardId);
  return (
    card !== undefined &&
    listPendingMediaKinds(card).length > 0 &&
    (card.ownerId === null || card.ownerId === selectUserId(state)) &&
    !selectIsSessionExpired(state) &&
    selectHasConsent(state) &&
    selectIsOnline(state)
  );
}

function selectDownloadableCardIds(state, cardIds) {
  return cardIds.filter(cardId => selectCanDownloadMedia(state, cardId));
}

/** Resolves with the changes to the card, or null while the server generates. */
function downloadMediaFile(card, mediaKind) {
  return async (dispatch, getState, { api, fileStorage }) => {
    const { idField, fileNameField } = MEDIA_FIELDS[mediaKind];
    const downloadFileName = getDownloadFileName(card.id, mediaKind);
    const { statusCode, contentType } = await api.downloadMedia(
      card[idField],
      downloadFileName,
    );
    if (statusCode === 202) {
      return null;
    }
    if (statusCode === 404) {
      return { [idField]: null };
    }
    if (statusCode !== 200) {
      throw new Error(`The ${mediaKind} download returned HTTP ${statusCode}`);
    }
    const fileName = getMediaFileName(card.id, mediaKind, contentType);
    await fileStorage.moveFile(downloadFileName, fileName);
    return { [fileNameField]: fileName };
  };
}

/** Saves every file that arrived, and then rejects if any download failed. */
function attemptDownloads(cardIds) {
  return async (dispatch, getState, { fileStorage }) => {
    const changesByCardId = {};
    const downloads = cardIds.flatMap(cardId => {
      const card = selectCardById(getState(), cardId);
      return listPendingMediaKinds(card).map(async mediaKind => {
        const changes = await dispatch(downloadMediaFile(card, mediaKind));
        if (changes) {
          changesByCardId[cardId] = { ...changesByCardId[cardId], ...changes };
        }
      });
    });
    await Promise.allSettled(downloads);
    await dispatch(updateCards(changesByCardId));

    const deletedCardIds = cardIds.filter(
      cardId => !selectCardById(getState(), cardId),
    );
    if (deletedCardIds.length > 0) {
      await deleteCardFiles(fileStorage, deletedCardIds);
    }
    await Promise.all(downloads);
  };
}

/** Never rejects: what is still pending afterwards resumes at the next sync. */
export function downloadCardMedia(requestedCardIds) {
  return async (dispatch, getState) => {
    const cardIds = selectDownloadableCardIds(
      getState(),
      requestedCardIds,
    ).filter(cardId => !selectIsDownloadingMedia(getState(), cardId));
    if (cardIds.length === 0) {
      return;
    }
    dispatch(downloadsStarted(cardIds));

    let failureCount = 0;
    for (let pollIndex = 0; pollIndex < MAX_POLL_COUNT; pollIndex += 1) {
      try {
        await dispatch(
          attemptDownloads(selectDownloadableCardIds(getState(), cardIds)),
        );
        failureCount = 0;
      } catch {
        failureCount += 1;
      }
      const isComplete =
        selectDownloadableCardIds(getState(), cardIds).length === 0;
      if (isComplete || failureCount === MAX_FAILURE_COUNT) {
        break;
      }
      await waitForDelay(POLL_INTERVAL_MS);
    }
    dispatch(downloadsEnded(cardIds));
  };
}

export function downloadPendingMedia() {
  return (dispatch, getState, { enqueueMediaBacklog }) =>
    enqueueMediaBacklog(async () => {
      const cardIds = selectDownloadableCardIds(
        getState(),
        selectCardsNewestFirst(getState()).map(card => card.id),
      );
      for (const batch of splitIntoBatches(cardIds, CARDS_PER_BATCH)) {
        await dispatch(downloadCardMedia(batch));
        // A full disk or an unreachable server would fail the other batches too.
        if (
          selectDownloadableCardIds(getState(), batch).length === batch.length
        ) {
          break;
        }
      }
    });
}
