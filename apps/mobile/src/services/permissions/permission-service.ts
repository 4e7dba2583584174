import { createStore } from 'zustand/vanilla';
import { PERMISSION_NAMES, type PermissionName, type PermissionStatus } from '../../platform/permissions';
import type { Platform } from '../../platform/platform';
import type { Lifecycle } from '../runtime/lifecycle';
import type { ReadonlyStore } from '../runtime/store';

/** A name is absent until its first read. */
export type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>;

export interface PermissionService {
  readonly store: ReadonlyStore<PermissionStatuses>;
  /** Prompts unless the permission is granted, and returns whether it is. Never rejects. */
  requestPermission(name: PermissionName): Promise<boolean>;
  /** Asks for what a monitor needs to run and to ring with the screen off. */
  requestAlarmPermissions(): Promise<void>;
  refreshStatuses(): Promise<void>;
}

export function createPermissionService(platform: Platform, lifecycle: Lifecycle): PermissionService {
  const { device, logger, permissionProvider } = platform;
  const store = createStore<PermissionStatuses>(() => ({}));

  async function updateStatus(name: PermissionName, method: 'getStatus' | 'requestPermission'): Promise<boolean> {
    try {
      const status = await permissionProvider[method](name);
      if (store.getState()[name] !== status) store.setState({ [name]: status });
    } catch (error) {
      logger.logError(`${method} failed: name=${name}`, error);
    }
    return store.getState()[name] === 'granted';
  }

  async function refreshStatuses(): Promise<void> {
    await Promise.all(PERMISSION_NAMES.map((name) => updateStatus(name, 'getStatus')));
  }

  async function requestPermission(name: PermissionName): Promise<boolean> {
    return (await updateStatus(name, 'getStatus')) || updateStatus(name, 'requestPermission');
  }

  lifecycle.addCleanup(device.subscribeToForeground(() => void refreshStatuses()));
  void refreshStatuses();
  return {
    store,
    refreshStatuses,
    requestPermission,
    async requestAlarmPermissions() {
      if (await requestPermission('location')) await requestPermission('backgroundLocation');
      await requestPermission('notifications');
    },
  };
}
