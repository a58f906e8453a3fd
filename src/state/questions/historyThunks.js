import { readMediaBase64 } from '../../storage/cardFiles';
import { i18n } from '../../translations';
import { getLocalDate } from '../../utils/dates';
import { formatHistoryExport } from '../../utils/historyExport';
import { selectCardById, selectCardsById } from '../cards/cardsSlice';
import { selectLanguage } from '../profile/profileSlice';
import { syncWithServer } from '../sync/syncThunks';
import { deleteQuestionsOnDevice } from './deletionThunks';
import { selectRedactedQuestion } from './questionRedaction';
import { selectQuestionById, selectUndeletedQuestions } from './questionsSlice';

/** Resolves once the device has deleted them; the server follows by sync. */
export function deleteQuestions(questionIds) {
  return async dispatch => {
    await dispatch(
      deleteQuestionsOnDevice(questionIds, { isDeletedOnServer: false }),
    );
    dispatch(syncWithServer());
  };
}

export function reportCard(cardId, reason) {
  return async (dispatch, getState, { api, fileStorage }) => {
    const card = selectCardById(getState(), cardId);
    const question = selectRedactedQuestion(
      getState(),
      selectQuestionById(getState(), card.questionId),
    );
    const { title, body, terms, quiz } = card;
    const imageBase64 = await readMediaBase64(fileStorage, card.imageFileName);
    await api.reportCard({
      reason,
      question: question.text,
      age: question.ageAtAsk,
      language: question.language,
      card: { title, body, terms, quiz, imageBase64 },
    });
  };
}

export function exportHistory() {
  return (dispatch, getState, { sharing }) => {
    const language = selectLanguage(getState());
    return sharing.shareTextFile({
      fileName: `wonderpip-${getLocalDate(Date.now())}.txt`,
      mimeType: 'text/plain',
      contents: formatHistoryExport({
        questions: selectUndeletedQuestions(getState()),
        cardsById: selectCardsById(getState()),
        language,
        t: i18n.getFixedT(language),
      }),
    });
  };
}
