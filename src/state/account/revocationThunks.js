import {
  readDiscardedToken,
  removeDiscardedToken,
  writeDiscardedToken,
} from '../../storage/credentials';
import { selectSessionToken } from './sessionSlice';

// One entry is enough: the sign-in that yields the next token starts a sync.
export function queueTokenRevocation() {
  return async (dispatch, getState, { secureStorage }) => {
    const token = selectSessionToken(getState());
    if (token !== null) {
      await writeDiscardedToken(secureStorage, token);
    }
  };
}

export function sendQueuedRevocation() {
  return async (dispatch, getState, { api, secureStorage }) => {
    const token = await readDiscardedToken(secureStorage);
    if (token === null) {
      return;
    }
    try {
      await api.signOut(token);
    } catch (error) {
      if (error.code !== 'invalid_token') {
        throw error;
      }
    }
    await removeDiscardedToken(secureStorage, token);
  };
}
