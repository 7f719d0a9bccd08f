import type { PhoneServices } from '../shared/services/appServices';
import { PhoneCameraView } from './camera/PhoneCameraView';
import { viewCapture } from './camera/viewCapture';
import { hasGoogleMapsKey } from './config';
import { appLifecycle } from './device/appLifecycle';
import { createBackgroundFetch } from './device/backgroundFetch';
import { createConnectivity } from './device/connectivity';
import { battery, createDeviceInfo } from './device/deviceInfo';
import { createKeepAwake } from './device/keepAwake';
import { createWatch } from './device/watch';
import { dialogs } from './feedback/dialogs';
import { createSound } from './feedback/sound';
import { createVibration } from './feedback/vibration';
import { createFiles } from './files/files';
import { clipboard, sharing } from './files/sharing';
import { createBackgroundTracker } from './location/backgroundTracker';
import { createForegroundLocation } from './location/foregroundLocation';
import { createGnss } from './location/gnss';
import { GoogleMapView } from './map/GoogleMapView';
import { createNotifications } from './notifications/notifications';
import { createPermissions } from './permissions';
import { createSensors } from './sensors/sensors';
import { createStorage } from './storage';

/**
 * Call this once, while the bundle loads: it registers the headless tasks and the background
 * notification handler. Their listeners must be set before the bundle has finished loading.
 */
export function createPhoneServices(): PhoneServices {
  return {
    appLifecycle,
    backgroundFetch: createBackgroundFetch(),
    backgroundTracker: createBackgroundTracker(appLifecycle),
    battery,
    CameraView: PhoneCameraView,
    clipboard,
    connectivity: createConnectivity(),
    deviceInfo: createDeviceInfo(),
    dialogs,
    files: createFiles(appLifecycle),
    foregroundLocation: createForegroundLocation(appLifecycle),
    gnss: createGnss(),
    keepAwake: createKeepAwake(),
    MapView: hasGoogleMapsKey() ? GoogleMapView : null,
    notifications: createNotifications(),
    permissions: createPermissions(),
    sensors: createSensors(),
    sharing,
    sound: createSound(),
    storage: createStorage(),
    vibration: createVibration(),
    viewCapture,
    watch: createWatch(),
  };
}
