import { DEFAULT_LANGUAGE, LANGUAGES } from '../../config/languages';
import { readSessionToken, removeCredentials } from '../../storage/credentials';
import { readRecords } from '../../storage/records';
import { selectUserId } from '../account/accountSlice';
import { sessionRestored } from '../account/sessionSlice';
import { startLockoutIfRequired } from '../pin/pinThunks';
import { languageChanged, selectIsOnboarded } from '../profile/profileSlice';
import { eraseCardData } from '../questions/deletionThunks';
import { repairRecords } from '../records/recordRepair';
import { recordsChanged } from '../records/recordThunks';

function prepareFirstLaunch() {
  return async (dispatch, getState, { secureStorage, locale }) => {
    // The iOS keychain survives a reinstall.
    await removeCredentials(secureStorage);
    const language = locale
      .getLanguageCodes()
      .find(languageCode => LANGUAGES.includes(languageCode));
    dispatch(languageChanged(language ?? DEFAULT_LANGUAGE));
  };
}

function restoreSession() {
  return async (dispatch, getState, { secureStorage }) => {
    const userId = selectUserId(getState());
    if (userId !== null) {
      dispatch(sessionRestored(await readSessionToken(secureStorage, userId)));
    }
  };
}

function loadRecords() {
  return async (dispatch, getState, { keyValueStorage, fileStorage }) => {
    const [storedCards, storedQuestions, fileNames] = await Promise.all([
      readRecords(keyValueStorage, 'card'),
      readRecords(keyValueStorage, 'question'),
      fileStorage.listFileNames(),
    ]);
    const { cards, questions, deletedCardIds } = repairRecords({
      storedCards,
      storedQuestions,
      fileNames,
    });
    dispatch(recordsChanged({ cards, questions }));
    return { deletedCardIds };
  };
}

export function loadDeviceData() {
  return async (dispatch, getState) => {
    const { deletedCardIds } = await dispatch(loadRecords());
    if (!selectIsOnboarded(getState())) {
      await dispatch(prepareFirstLaunch());
    }
    // Neither failure may keep the child from the saved cards: an unreadable
    // token asks the parent to sign in, and the next launch repeats the erasure.
    await Promise.allSettled([
      dispatch(restoreSession()),
      dispatch(eraseCardData(deletedCardIds)),
    ]);
    dispatch(startLockoutIfRequired());
  };
}
