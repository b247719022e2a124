import type { PermissionName, PermissionStatus } from '@/device/device';
import { requestPermission } from '@/services/permissions';

import { useApp, useAppSelector } from './app-context';

export interface PermissionControls {
  /** Refreshed whenever the app returns to the foreground. */
  status: PermissionStatus;
  request(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

export function usePermission(name: PermissionName): PermissionControls {
  const app = useApp();
  return {
    status: useAppSelector((state) => state.permissions[name]),
    request: () => requestPermission(app, name),
    openSystemSettings: () => app.device.permissions.openSystemSettings(),
  };
}
