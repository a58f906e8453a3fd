import { createSlice } from '@reduxjs/toolkit';
import { selectIsGuest, signedIn, signedOut } from './accountSlice';

// The token's stored copy is in the keychain, so this slice is never persisted.
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { token: null },
  reducers: {
    sessionRestored: (session, { payload: token }) => ({ token }),
    sessionExpired: () => ({ token: null }),
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (session, { payload }) => ({ token: payload.token }))
      .addCase(signedOut, () => ({ token: null })),
  selectors: {
    selectSessionToken: session => session.token,
    selectHasSession: session => session.token !== null,
  },
});

export const { sessionRestored, sessionExpired } = sessionSlice.actions;
export const { selectSessionToken, selectHasSession } = sessionSlice.selectors;

export function selectIsSessionExpired(state) {
  return !selectIsGuest(state) && !selectHasSession(state);
}
