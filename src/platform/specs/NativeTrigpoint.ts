import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativeHeading = {
  magneticDeg: number;
  /** Android: the magnetometer status, 0 to 3. iOS: the maximum error in degrees, negative when invalid. */
  accuracy: number;
};

export type NativeGnssSignal = {
  /** A `GnssStatus.CONSTELLATION_*` constant. */
  constellationType: number;
  satelliteId: number;
  cn0DbHz: number;
  azimuthDeg: number;
  elevationDeg: number;
  isUsedInFix: boolean;
};

export type NativeGnssStatus = { signals: Array<NativeGnssSignal> };

export type NativeGnssTime = { satelliteTimeMillis: number; deviceTimeMillis: number };

export type NativeLight = { lux: number };

export type NativeAlarmStatus = { canUseFullScreenIntent: boolean; isAlarmVolumeOff: boolean };

/** Everything except the heading and opened files is Android-only: on iOS those methods do nothing. */
export interface Spec extends TurboModule {
  /** `name` is a `SensorName`. On iOS only `heading` and `light` are answered reliably. */
  hasSensor(name: string): boolean;
  /** Calling a start method again changes the interval. */
  startHeading(intervalMillis: number): void;
  stopHeading(): void;
  startLight(intervalMillis: number): void;
  stopLight(): void;
  startGnss(): void;
  stopGnss(): void;
  /** Removes and returns the queued "Open with" URIs, oldest first. */
  takeOpenedFileUris(): Promise<Array<string>>;
  /** Creates a notification channel that plays `soundName` from `res/raw` on the alarm audio stream. */
  createAlarmChannel(channelId: string, channelName: string, soundName: string): Promise<void>;
  getAlarmStatus(): Promise<NativeAlarmStatus>;
  /** Lets the activity show above the lock screen. Enabled only while an alarm rings. */
  setShowWhenLocked(isEnabled: boolean): void;
  sendWearSnapshot(snapshotJson: string): Promise<void>;

  readonly onHeading: CodegenTypes.EventEmitter<NativeHeading>;
  readonly onLight: CodegenTypes.EventEmitter<NativeLight>;
  readonly onGnssStatus: CodegenTypes.EventEmitter<NativeGnssStatus>;
  readonly onGnssTime: CodegenTypes.EventEmitter<NativeGnssTime>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Trigpoint');
