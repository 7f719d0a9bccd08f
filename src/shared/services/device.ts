import type { Unsubscribe } from './subscription';

export interface DeviceInfo {
  readonly platform: 'android' | 'ios';
  readonly appVersion: string;
  /** A BCP 47 tag, such as `en-GB`, for numbers and dates. */
  readonly locale: string;
  readonly usesMetricSystem: boolean;
  readonly uses24HourClock: boolean;
  /** Stable on one phone, and different on a phone restored from its backup. */
  getDeviceId(): Promise<string>;
}

export interface Battery {
  /** Resolves to an integer from 0 to 100, or null when unknown. */
  getBatteryPct(): Promise<number | null>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` at once with the current state, then on every change. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface KeepAwake {
  /** Keeps the screen on until every caller has called the returned function. */
  acquire(): () => void;
}

/** Runs a task about hourly in the background, when the operating system allows it. */
export interface BackgroundFetch {
  setTask(task: () => Promise<void>): void;
  start(): Promise<void>;
  stop(): Promise<void>;
}

export interface Watch {
  /** Replaces the snapshot that the paired watch shows. Does nothing without a watch. */
  sendSnapshot(snapshotJson: string): Promise<void>;
}
