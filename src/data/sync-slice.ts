import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './session-slice';

/** Why the outbox has stopped. None of these uses up an attempt. */
export type PauseReason = 'unreachable' | 'quota' | 'signInExpired' | 'accessLost' | 'storageFull';

export interface OutboxPause {
  reason: PauseReason;
  /** Epoch milliseconds. Null if the user has to act first. */
  resumeAt: number | null;
}

export interface SyncState {
  isOnline: boolean;
  pause: OutboxPause | null;
  isRefreshing: boolean;
}

const initialState: SyncState = { isOnline: true, pause: null, isRefreshing: false };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged: (state, action: PayloadAction<boolean>) => {
      state.isOnline = action.payload;
    },
    outboxPaused: (state, action: PayloadAction<OutboxPause>) => {
      state.pause = action.payload;
    },
    /** Lifts the pause if it has one of the given reasons. */
    outboxResumed: (state, action: PayloadAction<PauseReason[]>) => {
      if (state.pause && action.payload.includes(state.pause.reason)) state.pause = null;
    },
    refreshingChanged: (state, action: PayloadAction<boolean>) => {
      state.isRefreshing = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, (state) => ({ ...initialState, isOnline: state.isOnline }));
  },
});

export const { connectivityChanged, outboxPaused, outboxResumed, refreshingChanged } =
  syncSlice.actions;
