export const PERMISSION_NAMES = ['location', 'backgroundLocation', 'notifications', 'microphone', 'camera'] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionProvider {
  /** Never prompts. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows it. `backgroundLocation` requires `location` first. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
}
