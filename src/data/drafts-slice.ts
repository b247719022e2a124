import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Draft } from '@/domain/records';

import { signedOut } from './session-slice';
import type { RootState } from './store';

/** Why no draft is being read. Reading continues by itself once the cause is gone. */
export type ReadingPause = 'offline' | 'busy' | 'signInExpired' | 'storageFull';

export interface DraftsState {
  pause: ReadingPause | null;
  /** The draft on the Review screen, which is processed ahead of the others. */
  openDraftId: string | null;
}

const initialState: DraftsState = { pause: null, openDraftId: null };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    readingPauseChanged: (state, action: PayloadAction<ReadingPause | null>) => {
      state.pause = action.payload;
    },
    draftOpened: (state, action: PayloadAction<string>) => {
      state.openDraftId = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { readingPauseChanged, draftOpened } = draftsSlice.actions;

/** Oldest first, which is the order in which they are read and reviewed. */
export const selectDrafts = createSelector(
  [(state: RootState) => state.records.drafts],
  (drafts): Draft[] =>
    [...drafts.values()].sort((first, second) => (first.createdAt < second.createdAt ? -1 : 1)),
);

export function selectDraft(state: RootState, draftId: string): Draft | undefined {
  return state.records.drafts.get(draftId);
}

export function selectReadingPause(state: RootState): ReadingPause | null {
  return state.sync.isOnline ? state.drafts.pause : 'offline';
}
