import type { GnssSignal } from '../../shared/services/gnss';

/** A fix with an altitude needs this many satellites. */
export const MIN_3D_SATELLITE_COUNT = 4;

/** One satellite with the strongest of its signals. It is used in the fix when any of them is. */
export type Satellite = GnssSignal & { key: string };

export type Sky = {
  /** Those used in the fix come first, each part by ID, so that the order survives a change in strength. */
  satellites: Satellite[];
  usedCount: number;
  /** The frequencies being received. */
  signalCount: number;
  strongestCn0DbHz: number | null;
};

/** Android reports both angles as 0 until it knows the satellite's orbit. */
export function hasSkyPosition({ azimuthDeg, elevationDeg }: GnssSignal): boolean {
  return azimuthDeg !== 0 || elevationDeg !== 0;
}

function mergeSignal(satellite: Satellite, signal: GnssSignal): Satellite {
  const { azimuthDeg, elevationDeg } = hasSkyPosition(satellite) ? satellite : signal;
  return {
    ...satellite,
    azimuthDeg,
    elevationDeg,
    cn0DbHz: Math.max(satellite.cn0DbHz, signal.cn0DbHz),
    isUsedInFix: satellite.isUsedInFix || signal.isUsedInFix,
  };
}

/** Merges the frequencies of each satellite. An ID is unique only within its constellation. */
export function summarizeSky(signals: GnssSignal[]): Sky {
  const satellitesByKey = new Map<string, Satellite>();
  for (const signal of signals) {
    const key = `${signal.constellation}/${signal.satelliteId}`;
    const satellite = satellitesByKey.get(key);
    satellitesByKey.set(key, satellite ? mergeSignal(satellite, signal) : { ...signal, key });
  }
  const satellites = [...satellitesByKey.values()].sort(
    (first, second) =>
      Number(second.isUsedInFix) - Number(first.isUsedInFix) ||
      first.satelliteId - second.satelliteId,
  );
  // A satellite that the receiver expects but does not receive has a strength of 0.
  const strengthsDbHz = signals.map(signal => signal.cn0DbHz).filter(cn0DbHz => cn0DbHz > 0);
  return {
    satellites,
    usedCount: satellites.filter(satellite => satellite.isUsedInFix).length,
    signalCount: strengthsDbHz.length,
    strongestCn0DbHz: strengthsDbHz.length > 0 ? Math.max(...strengthsDbHz) : null,
  };
}
