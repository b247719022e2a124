import type { PermissionName, Permissions, PermissionStatus } from '@/device/device';

import { getPhoneState, recordSystemRequest, updatePhoneState } from '../phone-state';

function getStatus(name: PermissionName): PermissionStatus {
  const { platform, permissions } = getPhoneState();
  return name === 'sms' && platform === 'ios' ? 'unavailable' : permissions[name];
}

export function assertPermission(name: PermissionName): void {
  const status = getStatus(name);
  if (status !== 'granted' && status !== 'limited') {
    throw new Error(`The ${name} permission is ${status}.`);
  }
}

export const permissions: Permissions = {
  getStatus: async (name) => getStatus(name),
  async request(name) {
    if (['undetermined', 'denied'].includes(getStatus(name))) {
      const state = getPhoneState();
      updatePhoneState({ permissions: { ...state.permissions, [name]: state.promptAnswer } });
    }
    return getStatus(name);
  },
  openSystemSettings: async () => recordSystemRequest('system-settings'),
};
