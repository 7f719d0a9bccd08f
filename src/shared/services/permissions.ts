export type PermissionName = 'location' | 'backgroundLocation' | 'camera' | 'notifications';

/** `requestable`: the system prompt can be shown. `blocked`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  /** False when the user granted approximate location only. */
  checkPreciseLocation(): Promise<boolean>;
  /** False when location is switched off for the whole phone. */
  checkLocationEnabled(): Promise<boolean>;
  openAppSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
}
