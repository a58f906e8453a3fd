import { createSlice } from '@reduxjs/toolkit';

export const mediaSlice = createSlice({
  name: 'media',
  initialState: { downloadingCardIds: [] },
  reducers: {
    downloadsStarted(media, { payload: cardIds }) {
      media.downloadingCardIds.push(...cardIds);
    },
    downloadsEnded(media, { payload: cardIds }) {
      media.downloadingCardIds = media.downloadingCardIds.filter(
        cardId => !cardIds.includes(cardId),
      );
    },
  },
  selectors: {
    selectIsDownloadingMedia: (media, cardId) =>
      media.downloadingCardIds.includes(cardId),
  },
});

export const { downloadsStarted, downloadsEnded } = mediaSlice.actions;
export const { selectIsDownloadingMedia } = mediaSlice.selectors;
