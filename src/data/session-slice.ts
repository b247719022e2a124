import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UserProfile } from '@/domain/records';

export type SignOutReason = 'requested' | 'accountDeleted';

export interface SessionState {
  /** `unavailable`: the phone's storage could not be read, which is not a sign-out. */
  status: 'loading' | 'unavailable' | 'signedOut' | 'signedIn';
  profile: UserProfile | null;
  signOutReason: SignOutReason | null;
}

const initialState: SessionState = { status: 'loading', profile: null, signOutReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<UserProfile>): SessionState => ({
      status: 'signedIn',
      profile: action.payload,
      signOutReason: null,
    }),
    signedOut: (_state, action: PayloadAction<SignOutReason | null>): SessionState => ({
      status: 'signedOut',
      profile: null,
      signOutReason: action.payload,
    }),
    sessionLoadFailed: (): SessionState => ({ ...initialState, status: 'unavailable' }),
  },
});

export const { signedIn, signedOut, sessionLoadFailed } = sessionSlice.actions;
