import type { NotificationPermission } from '../../../src/services/device';

export type PermissionName = 'camera' | 'photos' | 'notifications';

export interface PermissionStore {
  getStatus(name: PermissionName): NotificationPermission;
  setStatus(name: PermissionName, status: NotificationPermission): void;
  /** Answers the system prompt with "Allow", unless the permission is already denied. */
  requestPermission(name: PermissionName): NotificationPermission;
}

/** Stands in for the system's permission settings, which outlive the app's own storage. */
export function createPermissionStore(deviceId: string): PermissionStore {
  const getKey = (name: PermissionName): string => `lamplight-permission:${deviceId}:${name}`;

  function getStatus(name: PermissionName): NotificationPermission {
    return (localStorage.getItem(getKey(name)) as NotificationPermission | null) ?? 'undetermined';
  }

  function setStatus(name: PermissionName, status: NotificationPermission): void {
    localStorage.setItem(getKey(name), status);
  }

  return {
    getStatus,
    setStatus,
    requestPermission(name) {
      if (getStatus(name) === 'undetermined') setStatus(name, 'granted');
      return getStatus(name);
    },
  };
}
