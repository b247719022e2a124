import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './session-slice';

export type PassName = 'messages' | 'contacts';

export type PassState =
  | { status: 'idle' }
  /** `progress` is from 0 to 1. */
  | { status: 'running'; progress: number }
  | { status: 'failed'; code: string };

const initialState: Record<PassName, PassState> = {
  messages: { status: 'idle' },
  contacts: { status: 'idle' },
};

/** The state of the current or last pass over the inbox and over the address book. */
export const syncPassesSlice = createSlice({
  name: 'syncPasses',
  initialState,
  reducers: {
    passChanged: (state, action: PayloadAction<{ name: PassName; pass: PassState }>) => {
      state[action.payload.name] = action.payload.pass;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { passChanged } = syncPassesSlice.actions;
