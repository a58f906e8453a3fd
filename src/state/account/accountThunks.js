import { removeSession, writeSession } from '../../storage/credentials';
import { selectCardsNewestFirst } from '../cards/cardsSlice';
import { selectLanguage } from '../profile/profileSlice';
import { saveRecords } from '../records/recordThunks';
import {
  accountReceived,
  selectUserId,
  signedIn,
  signedOut,
} from './accountSlice';
import { selectSessionToken } from './sessionSlice';

export function saveSession({ token, account }) {
  return async (dispatch, getState, { secureStorage }) => {
    await writeSession(secureStorage, { userId: account.userId, token });
    dispatch(signedIn({ token, account }));
  };
}

/** Never rejects: the device has discarded `token`, so it expires unused. */
export function revokeToken(token) {
  return (dispatch, getState, { api }) =>
    Promise.allSettled([api.signOut(token)]);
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
    const token = selectSessionToken(getState());
    await removeSession(secureStorage);
    dispatch(signedOut());
    if (token !== null) {
      dispatch(revokeToken(token));
    }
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
    dispatch(accountReceived(await api.getAccount()));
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
