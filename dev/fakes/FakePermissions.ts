import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/shared/services/permissions';

export class FakePermissions implements Permissions {
  statuses: Record<PermissionName, PermissionStatus> = {
    location: 'granted',
    backgroundLocation: 'granted',
    camera: 'granted',
    notifications: 'granted',
  };
  /** What the user answers to a system prompt. */
  promptAnswer: PermissionStatus = 'granted';
  isPrecise = true;
  isLocationEnabled = true;
  readonly requestedNames: PermissionName[] = [];
  readonly openedSettings: ('app' | 'location')[] = [];

  setAll(status: PermissionStatus): void {
    this.statuses = {
      location: status,
      backgroundLocation: status,
      camera: status,
      notifications: status,
    };
  }

  async check(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async request(name: PermissionName): Promise<PermissionStatus> {
    this.requestedNames.push(name);
    if (this.statuses[name] === 'requestable') {
      this.statuses[name] = this.promptAnswer;
    }
    return this.statuses[name];
  }

  async checkPreciseLocation(): Promise<boolean> {
    return this.isPrecise;
  }

  async checkLocationEnabled(): Promise<boolean> {
    return this.isLocationEnabled;
  }

  async openAppSettings(): Promise<void> {
    this.openedSettings.push('app');
  }

  async openLocationSettings(): Promise<void> {
    this.openedSettings.push('location');
  }
}
