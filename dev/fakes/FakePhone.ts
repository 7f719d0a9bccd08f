import type { PhoneServices } from '../../src/shared/services/appServices';
import type { CameraView } from '../../src/shared/services/camera';
import type { MapView } from '../../src/shared/services/map';
import type { Fix } from '../../src/shared/types/geo';
import { FakeCameraView } from './FakeCameraView';
import { FakeFiles } from './FakeFiles';
import { createFix, FakeBackgroundTracker, FakeForegroundLocation } from './fakeLocation';
import { FakeMap } from './FakeMap';
import { FakeNotifications } from './FakeNotifications';
import {
  FakeBackgroundFetch,
  FakeClipboard,
  FakeDialogs,
  FakeKeepAwake,
  FakeSharing,
  FakeSound,
  FakeVibration,
  FakeWatch,
} from './fakeOutputs';
import { FakePermissions } from './FakePermissions';
import { FakeGnss, FakeSensors } from './fakeSensors';
import { FakeStorage } from './FakeStorage';
import { FakeSwitch } from './Listeners';

/** A fake for every phone service. It starts online, in the foreground, with every permission granted and no fix. */
export class FakePhone implements PhoneServices {
  appLifecycle = new FakeSwitch();
  backgroundFetch = new FakeBackgroundFetch();
  backgroundTracker = new FakeBackgroundTracker();
  battery = { getBatteryPct: async (): Promise<number | null> => 78 };
  CameraView: CameraView = FakeCameraView;
  clipboard = new FakeClipboard();
  connectivity = new FakeSwitch();
  deviceInfo = {
    platform: 'android' as 'android' | 'ios',
    appVersion: '1.0.0',
    locale: 'en-GB',
    usesMetricSystem: true,
    uses24HourClock: true,
    getDeviceId: async (): Promise<string> => 'fake-phone',
  };
  dialogs = new FakeDialogs();
  files = new FakeFiles();
  foregroundLocation = new FakeForegroundLocation();
  gnss = new FakeGnss();
  keepAwake = new FakeKeepAwake();
  map = new FakeMap();
  MapView: MapView | null = this.map.View;
  notifications = new FakeNotifications();
  permissions = new FakePermissions();
  sensors = new FakeSensors();
  sharing = new FakeSharing();
  sound = new FakeSound();
  storage = new FakeStorage();
  vibration = new FakeVibration();
  viewCapture = { captureView: async (): Promise<string> => '/cache/capture.jpg' };
  watch = new FakeWatch();

  /** Delivers a fix through whichever location source is running. */
  async emitFix(overrides: Partial<Fix> = {}): Promise<void> {
    const fix = createFix(overrides);
    if (this.backgroundTracker.config) {
      await this.backgroundTracker.recordFix(fix);
    }
    await this.foregroundLocation.watch?.onFix(fix);
  }

  /** Ends the app's process. Storage, notifications and the tracker keep their state. */
  terminateProcess(): void {
    this.backgroundTracker.listener = null;
    this.backgroundFetch.task = null;
    this.foregroundLocation.watch = null;
    this.sensors.subscriptions.clear();
    [
      this.appLifecycle.listeners,
      this.connectivity.listeners,
      this.files.openedFiles,
      this.notifications.events,
      this.gnss.signals,
      this.gnss.time,
    ].forEach(listeners => listeners.clear());
  }
}
