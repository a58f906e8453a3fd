import { readMediaBase64 } from '../../storage/cardFiles';
import {
  getBlankMarkerFileName,
  getLineArtFileName,
  getRenderedFileName,
} from '../../storage/coloringFiles';
import { readOperations } from '../../storage/coloringLog';
import {
  createBlankLineArtImage,
  createLineArtImage,
} from '../../utils/coloring/lineArt';
import { hasPaint } from '../../utils/coloring/operations';
import {
  createColoringPage,
  encodeRenderedPage,
} from '../../utils/coloring/coloringPage';
import { decodePageImage } from '../../utils/coloring/surfaces';
import { updateCard } from '../cards/cardThunks';
import { runCardFileTask } from './cardFileTasks';
import { drawingLoaded, selectDrawing } from './coloringSlice';

async function readPageImage(fileStorage, fileName) {
  return decodePageImage(await readMediaBase64(fileStorage, fileName));
}

async function createLineArt(fileStorage, card, hasOperations) {
  const blankMarkerFileName = getBlankMarkerFileName(card.id);
  // A picture that arrives late must not put lines over a freehand drawing.
  if (hasOperations && (await fileStorage.hasFile(blankMarkerFileName))) {
    return createBlankLineArtImage();
  }
  const pictureImage = await readPageImage(fileStorage, card.imageFileName);
  if (!pictureImage) {
    await fileStorage.writeFile(blankMarkerFileName, '', 'utf8');
    return createBlankLineArtImage();
  }
  const lineArtImage = createLineArtImage(pictureImage);
  pictureImage.dispose();
  await fileStorage.deleteFile(blankMarkerFileName);
  try {
    await fileStorage.writeFile(
      getLineArtFileName(card.id),
      lineArtImage.encodeToBase64(),
      'base64',
    );
  } catch {
    // The next opening traces the same lines again.
  }
  return lineArtImage;
}

/**
 * Loads the card's drawing into the state and resolves with a page that the
 * caller disposes, or with null for a deleted card. Rejects on a storage error.
 */
export function openColoringPage(cardId) {
  return (dispatch, getState) =>
    dispatch(
      runCardFileTask(cardId, async (fileStorage, card) => {
        // A drawing in the state may hold changes that the log does not have yet.
        if (!selectDrawing(getState(), cardId)) {
          const operations = await readOperations(fileStorage, cardId);
          dispatch(drawingLoaded({ cardId, operations }));
        }
        const { operations } = selectDrawing(getState(), cardId);
        const lineArtImage =
          (await readPageImage(fileStorage, getLineArtFileName(cardId))) ??
          (await createLineArt(fileStorage, card, operations.length > 0));
        return createColoringPage(lineArtImage);
      }),
    );
}

/** Updates the picture that the Card and the Shelf show. A page without paint has none. */
export function saveRenderedPage(cardId, page) {
  return async (dispatch, getState) => {
    async function replaceRenderedFile(fileStorage, card) {
      const drawing = selectDrawing(getState(), cardId);
      const previousFileName = card.coloringPage?.renderedFileName ?? null;
      const renderedFileName = hasPaint(drawing.operations)
        ? getRenderedFileName(cardId, drawing.operations.at(-1).id)
        : null;
      if (renderedFileName === previousFileName) {
        return;
      }
      let coloringPage = null;
      if (renderedFileName) {
        const base64 = encodeRenderedPage(page, drawing);
        await fileStorage.writeFile(renderedFileName, base64, 'base64');
        coloringPage = {
          renderedFileName,
          updatedAt: new Date().toISOString(),
        };
      }
      await dispatch(updateCard(cardId, { coloringPage }));
      if (previousFileName) {
        await fileStorage.deleteFile(previousFileName);
      }
    }

    try {
      await dispatch(runCardFileTask(cardId, replaceRenderedFile));
    } catch {
      // The log holds the drawing, and the next change, close or open renders it again.
    }
  };
}
