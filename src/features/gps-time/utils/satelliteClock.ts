import type { GnssTime } from '../../../shared/services/gnss';

const DAY_MILLIS = 86_400_000;
/** The GPS week number has 10 bits. */
const WEEK_ROLLOVER_MILLIS = 1024 * 7 * DAY_MILLIS;

/** One instant on the device's two clocks. The monotonic one cannot be set by the user or the network. */
export type DeviceClocks = { wallMillis: number; monotonicMillis: number };

/** Satellite time at one instant of the monotonic clock. */
export type ClockSync = { satelliteMillis: number; monotonicMillis: number };

export type SatelliteTime = {
  utcMillis: number;
  /** Positive when the device clock is ahead. */
  deviceErrorMillis: number;
  syncAgeMillis: number;
};

export function readDeviceClocks(): DeviceClocks {
  return { wallMillis: Date.now(), monotonicMillis: performance.now() };
}

/** An old receiver reports the right time of day on a date 1,024 weeks early. */
function correctWeekRollover({ satelliteTimeMillis, deviceTimeMillis }: GnssTime): number {
  const correctedMillis = satelliteTimeMillis + WEEK_ROLLOVER_MILLIS;
  return Math.abs(deviceTimeMillis - correctedMillis) < DAY_MILLIS
    ? correctedMillis
    : satelliteTimeMillis;
}

/** `clocks` is the instant at which `time` arrived, which is later than the instant at which it was measured. */
export function createClockSync(time: GnssTime, clocks: DeviceClocks): ClockSync {
  const deliveryMillis = clocks.wallMillis - time.deviceTimeMillis;
  return {
    satelliteMillis: correctWeekRollover(time) + deliveryMillis,
    monotonicMillis: clocks.monotonicMillis,
  };
}

export function computeSatelliteTime(sync: ClockSync, clocks: DeviceClocks): SatelliteTime {
  const syncAgeMillis = clocks.monotonicMillis - sync.monotonicMillis;
  const utcMillis = sync.satelliteMillis + syncAgeMillis;
  return { utcMillis, deviceErrorMillis: clocks.wallMillis - utcMillis, syncAgeMillis };
}
