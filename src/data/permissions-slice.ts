import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionName, PermissionStatus } from '@/device/device';

export type PermissionsState = Record<PermissionName, PermissionStatus>;

const initialState: PermissionsState = {
  camera: 'undetermined',
  photos: 'undetermined',
  sms: 'undetermined',
  contacts: 'undetermined',
};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionChanged: (
      state,
      action: PayloadAction<{ name: PermissionName; status: PermissionStatus }>,
    ) => {
      state[action.payload.name] = action.payload.status;
    },
  },
});

export const { permissionChanged } = permissionsSlice.actions;
