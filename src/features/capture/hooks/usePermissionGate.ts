import type { PermissionStatus } from '@/device/device';
import { usePermission } from '@/hooks';

export type Access = 'allowed' | 'notAsked' | 'refused' | 'unavailable';

const ACCESS_BY_STATUS: Record<PermissionStatus, Access> = {
  granted: 'allowed',
  limited: 'allowed',
  undetermined: 'notAsked',
  denied: 'refused',
  blocked: 'refused',
  unavailable: 'unavailable',
};

export interface PermissionGate {
  access: Access;
  /** Runs `action` if allowed, asking first if need be. After a refusal it opens the settings. */
  runIfAllowed(action: () => void): Promise<void>;
}

export function usePermissionGate(name: 'camera' | 'photos'): PermissionGate {
  const permission = usePermission(name);
  const access = ACCESS_BY_STATUS[permission.status];
  return {
    access,
    async runIfAllowed(action) {
      if (access === 'refused') return permission.openSystemSettings();
      const status = access === 'notAsked' ? await permission.request() : permission.status;
      if (ACCESS_BY_STATUS[status] === 'allowed') action();
    },
  };
}
