import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Schemas } from '@/api';

import { signedOut } from './session-slice';

export type ExportRequest = Schemas['CreateExportRequest'];
export type ExportInfo = Schemas['ExportInfo'];

/** `progress` is from 0 to 1; `expiresAt` is in epoch milliseconds. */
export type ExportJob = { request: ExportRequest } & (
  | { status: 'running'; progress: number }
  | { status: 'ready'; info: ExportInfo; expiresAt: number }
  | { status: 'failed'; code: string }
);

/** The current or last export, which outlives its screen. */
export const exportSlice = createSlice({
  name: 'exportJob',
  initialState: null as ExportJob | null,
  reducers: {
    exportChanged: (_job, action: PayloadAction<ExportJob>) => action.payload,
    /** A running export stays. */
    exportDismissed: (job) => (job?.status === 'running' ? job : null),
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => null);
  },
});

export const { exportChanged, exportDismissed } = exportSlice.actions;
