import { removeSession, writeSession } from '../../storage/credentials';
import { selectCardsNewestFirst } from '../cards/cardsSlice';
import { selectLanguage } from '../profile/profileSlice';
import { saveRecords } from '../records/recordThunks';
import {
  accountReceived,
  selectAccount,
  selectUserId,
  signedIn,
  signedOut,
} from './accountSlice';
import { queueTokenRevocation } from './revocationThunks';

export function saveSession({ token, account }) {
  return async (dispatch, getState, { secureStorage }) => {
    await writeSession(secureStorage, { userId: account.userId, token });
    dispatch(signedIn({ token, account }));
  };
}

export function signUp(credentials) {
  return async (dispatch, getState, { api }) =>
    dispatch(saveSession(await api.signUp(credentials)));
}

export function signIn(credentials) {
  return async (dispatch, getState, { api }) =>
    dispatch(saveSession(await api.signIn(credentials)));
}

export function signOut() {
  return async (dispatch, getState, { secureStorage }) => {
    await dispatch(queueTokenRevocation());
    await removeSession(secureStorage);
    dispatch(signedOut());
  };
}

export function deleteAccount({ password }) {
  return async (dispatch, getState, { api, secureStorage }) => {
    const userId = selectUserId(getState());
    await api.deleteAccount({ password });
    dispatch(signedOut());
    await dispatch(
      saveRecords(state => ({
        cards: selectCardsNewestFirst(state)
          .filter(card => card.ownerId === userId)
          .map(card => ({ ...card, ownerId: null })),
      })),
    );
    await removeSession(secureStorage);
  };
}

export function refreshAccount() {
  return async (dispatch, getState, { api }) => {
    const previousAccount = selectAccount(getState());
    const account = await api.getAccount();
    // A purchase that finished meanwhile is newer than this response.
    if (selectAccount(getState()) === previousAccount) {
      dispatch(accountReceived(account));
    }
  };
}

export function requestPasswordReset(email) {
  return (dispatch, getState, { api }) =>
    api.requestPasswordReset({ email, language: selectLanguage(getState()) });
}

export function confirmPasswordReset({ email, code, password }) {
  return (dispatch, getState, { api }) =>
    api.confirmPasswordReset({ email, code, password });
}
