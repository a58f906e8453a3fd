import { createSlice } from '@reduxjs/toolkit';
import { quotaReceived } from '../quota/quotaSlice';

const initialState = {
  draftText: '',
  isGeneratingCard: false,
  sentQuestionId: null,
  sentText: '',
  cardId: null,
  errorCode: null,
};

export const askSlice = createSlice({
  name: 'ask',
  initialState,
  reducers: {
    draftChanged(ask, { payload: draftText }) {
      ask.draftText = draftText;
      ask.errorCode = null;
    },
    generationStarted(ask, { payload: question }) {
      ask.isGeneratingCard = true;
      ask.sentQuestionId = question.id;
      ask.sentText = question.text;
      ask.cardId = null;
      ask.errorCode = null;
    },
    cardReceived: (ask, { payload: cardId }) => ({ ...initialState, cardId }),
    questionRejected: (ask, { payload: reason }) => ({
      ...initialState,
      draftText: reason === 'unclear' ? ask.draftText : '',
      errorCode: reason,
    }),
    askFailed(ask, { payload: errorCode }) {
      ask.isGeneratingCard = false;
      ask.errorCode = errorCode;
    },
    askResultCleared(ask) {
      ask.cardId = null;
      ask.errorCode = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(quotaReceived, (ask, { payload: { remaining } }) => {
      if (ask.errorCode === 'limit' && remaining !== 0) {
        ask.errorCode = null;
      }
    }),
  selectors: { selectAsk: ask => ask },
});

export const {
  draftChanged,
  generationStarted,
  cardReceived,
  questionRejected,
  askFailed,
  askResultCleared,
} = askSlice.actions;
export const { selectAsk } = askSlice.selectors;
