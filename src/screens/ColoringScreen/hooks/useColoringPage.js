import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectDrawing } from '../../../state/coloring/coloringSlice';
import {
  openColoringPage,
  saveRenderedPage,
} from '../../../state/coloring/pageThunks';
import { disposeColoringPage } from '../../../utils/coloring/coloringPage';

const RENDER_DELAY_MS = 5000;

/** Opens the card's page, and keeps its rendered file current. `page` is null until it is open. */
export function useColoringPage(cardId) {
  const dispatch = useDispatch();
  const [page, setPage] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const operations = useSelector(
    state => selectDrawing(state, cardId)?.operations,
  );

  useEffect(() => {
    if (hasFailed) {
      return undefined;
    }
    const pagePromise = dispatch(openColoringPage(cardId)).catch(() => {
      setHasFailed(true);
      return null;
    });
    pagePromise.then(setPage);

    return async function closePage() {
      const openedPage = await pagePromise;
      if (openedPage) {
        await dispatch(saveRenderedPage(cardId, openedPage));
        // Skia may still have a frame queued that draws the line art.
        requestAnimationFrame(() => disposeColoringPage(openedPage));
      }
    };
  }, [dispatch, cardId, hasFailed]);

  // A killed app never closes the page, so a pause or leaving the app renders it too.
  useEffect(() => {
    if (!page) {
      return undefined;
    }
    const renderPage = () => dispatch(saveRenderedPage(cardId, page));
    const timeoutId = setTimeout(renderPage, RENDER_DELAY_MS);
    const subscription = AppState.addEventListener('change', renderPage);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [dispatch, cardId, page, operations]);

  return { page, hasFailed, retryOpening: () => setHasFailed(false) };
}
