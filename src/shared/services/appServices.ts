import type { CameraView, ViewCapture } from './camera';
import type {
  AppLifecycle,
  BackgroundFetch,
  Battery,
  Connectivity,
  DeviceInfo,
  KeepAwake,
  Watch,
} from './device';
import type { DeviceLogApi } from './deviceLogApi';
import type { Dialogs, Sound, Vibration } from './feedback';
import type { Files } from './files';
import type { Geocoder } from './geocoder';
import type { Gnss } from './gnss';
import type { BackgroundTracker, ForegroundLocation } from './location';
import type { MapView } from './map';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { Sensors } from './sensors';
import type { Clipboard, Sharing } from './sharing';
import type { KeyValueStorage } from './storage';
import type { WeatherSource } from './weatherSource';

export type ServerServices = {
  geocoder: Geocoder;
  weatherSource: WeatherSource;
  deviceLogApi: DeviceLogApi;
};

export type PhoneServices = {
  appLifecycle: AppLifecycle;
  backgroundFetch: BackgroundFetch;
  backgroundTracker: BackgroundTracker;
  battery: Battery;
  CameraView: CameraView;
  clipboard: Clipboard;
  connectivity: Connectivity;
  deviceInfo: DeviceInfo;
  dialogs: Dialogs;
  files: Files;
  foregroundLocation: ForegroundLocation;
  gnss: Gnss;
  keepAwake: KeepAwake;
  /** The street map, or null when the build has no Maps key and only the grid is available. */
  MapView: MapView | null;
  notifications: Notifications;
  permissions: Permissions;
  sensors: Sensors;
  sharing: Sharing;
  sound: Sound;
  storage: KeyValueStorage;
  vibration: Vibration;
  viewCapture: ViewCapture;
  watch: Watch;
};

/** Every interface between the app and the outside. The entry point supplies the implementations. */
export type AppServices = ServerServices & PhoneServices;
