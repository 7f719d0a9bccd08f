import type { Unsubscribe } from './subscription';

export type Constellation =
  'gps' | 'sbas' | 'glonass' | 'qzss' | 'beidou' | 'galileo' | 'navic' | 'unknown';

/** One frequency of one satellite: a dual-frequency receiver reports a satellite twice. */
export type GnssSignal = {
  constellation: Constellation;
  satelliteId: number;
  cn0DbHz: number;
  azimuthDeg: number;
  elevationDeg: number;
  isUsedInFix: boolean;
};

/** Both clocks at the same instant: the satellite time is already corrected for the fix's age. */
export type GnssTime = { satelliteTimeMillis: number; deviceTimeMillis: number };

/** Raw receiver data. A subscription keeps the GPS on and needs precise location permission. */
export interface Gnss {
  /** False on iOS, which gives apps no satellite data. */
  readonly isSupported: boolean;
  subscribeToSignals(listener: (signals: GnssSignal[]) => void): Unsubscribe;
  subscribeToTime(listener: (time: GnssTime) => void): Unsubscribe;
}
