import { permissionChanged } from '@/data/permissions-slice';
import type { PermissionName, PermissionStatus } from '@/device/device';

import type { AppContext } from './context';

const PERMISSION_NAMES: PermissionName[] = ['camera', 'photos', 'sms', 'contacts'];

type PermissionContext = Pick<AppContext, 'device' | 'store'>;

export async function refreshPermissions({ device, store }: PermissionContext): Promise<void> {
  await Promise.all(
    PERMISSION_NAMES.map(async (name) => {
      store.dispatch(permissionChanged({ name, status: await device.permissions.getStatus(name) }));
    }),
  );
}

export async function requestPermission(
  { device, store }: PermissionContext,
  name: PermissionName,
): Promise<PermissionStatus> {
  const status = await device.permissions.request(name);
  store.dispatch(permissionChanged({ name, status }));
  return status;
}
