import type { LocationRegistration } from '../../../core/location/LocationManager';
import type { LocationNeed } from '../../../core/location/locationPlan';
import { type AppRuntime, definePerRuntime } from '../../../core/runtime/appRuntime';
import { i18n } from '../../../i18n';
import type { Geofence } from '../../../shared/services/location';
import type { Fix } from '../../../shared/types/geo';
import { computeDistanceM } from '../../../shared/utils/geodesy';
import {
  getAlarmStores,
  getArmingId,
  type GpsAlarm,
  listAlarms,
  listResumableAlarms,
  type Observation,
} from '../store';
import { computeToleranceM, hasReachedZone, MIN_TOLERANCE_M } from '../utils/trigger';
import { APPROACH_DISTANCE_M, selectUpdateRate } from '../utils/updateRate';
import { getZone } from '../utils/zones';
import { getAlarmRinger } from './AlarmRinger';

/** The path's start is written again after this distance or this time, and not at every fix. */
const PATH_STEP_M = 25;
const PATH_STEP_MILLIS = 30_000;

/** The outer geofence triggers nothing. Its fix raises the rate when the system has throttled the periodic fixes. */
function listGeofences(alarm: GpsAlarm): Geofence[] {
  const { center, radiusM } = getZone(alarm);
  const id = getArmingId(alarm);
  return [
    { ...center, id, radiusM },
    { ...center, id: `${id}:approach`, radiusM: radiusM + APPROACH_DISTANCE_M },
  ];
}

/** Inaccurate fixes are skipped, so that the path spans a tunnel from the fix before it to the fix after it. */
function shouldReplacePathStart(start: Observation, { fix, seenMillis }: Observation): boolean {
  return (
    fix.accuracyM <= Math.max(MIN_TOLERANCE_M, start.fix.accuracyM) &&
    (computeDistanceM(start.fix, fix) >= PATH_STEP_M ||
      seenMillis - start.seenMillis >= PATH_STEP_MILLIS)
  );
}

/** An `armedMillis` in the future means that the phone's clock has been set back. */
function isAfterArming({ seenMillis }: Observation, { armedMillis }: GpsAlarm): boolean {
  return seenMillis >= armedMillis || armedMillis > Date.now();
}

/**
 * Requests location while any alarm is armed, and triggers the alarms whose zone is reached. The request stays, at
 * the lowest rate, while an alarm rings: only a running tracker relaunches the app after a kill or a reboot.
 */
class AlarmMonitor {
  private registration: LocationRegistration | null = null;
  private latest: Observation | null = null;

  constructor(private readonly runtime: AppRuntime) {}

  async start(): Promise<void> {
    const { alarms, path } = getAlarmStores(this.runtime);
    const [areAlarmsLoaded] = await Promise.all([alarms.load(), path.load()]);
    this.latest = path.getState().start;
    alarms.subscribe(() => this.updateRegistration());
    if (areAlarmsLoaded) {
      this.updateRegistration();
    }
  }

  private updateRegistration(): void {
    const armedAlarms = listAlarms(this.runtime, 'armed');
    if (armedAlarms.length === 0 && listResumableAlarms(this.runtime).length === 0) {
      this.stop();
      return;
    }
    const { intervalMillis, isContinuous } = selectUpdateRate(
      armedAlarms.map(getZone),
      this.latest,
      Date.now(),
    );
    const need: LocationNeed = {
      intervalMillis,
      distanceFilterM: 0,
      background: {
        label: i18n.t('gpsAlarm.title'),
        isContinuous,
        geofences: armedAlarms.flatMap(listGeofences),
      },
    };
    if (this.registration) {
      this.registration.update(need);
    } else {
      this.registration = this.runtime.location.register({
        ...need,
        onFix: (fix, { isReplay }) => this.handleFix(fix, isReplay),
        onGeofenceEnter: (geofenceId, fix) => this.handleGeofenceEnter(geofenceId, fix),
      });
    }
  }

  private stop(): void {
    const { path } = getAlarmStores(this.runtime);
    this.registration?.release();
    this.registration = null;
    this.latest = null;
    if (path.getState().start) {
      path.update({ start: null });
    }
  }

  private handleFix(fix: Fix, isReplay: boolean): Promise<void> {
    const isCurrent = !isReplay && !this.runtime.stores.location.getState().isStale;
    return this.observe({ fix, seenMillis: isCurrent ? Date.now() : fix.timestampMillis });
  }

  /** An entry event can come late, from beyond the zone, so only its accuracy is checked. */
  private async handleGeofenceEnter(geofenceId: string, fix: Fix): Promise<void> {
    const alarm = listAlarms(this.runtime, 'armed').find(item => getArmingId(item) === geofenceId);
    if (alarm && fix.accuracyM <= computeToleranceM(alarm.radiusM)) {
      await getAlarmRinger(this.runtime).trigger(alarm);
    }
    await this.observe({ fix, seenMillis: fix.timestampMillis });
  }

  private async observe(observation: Observation): Promise<void> {
    const { start } = getAlarmStores(this.runtime).path.getState();
    const reachedAlarms = listAlarms(this.runtime, 'armed').filter(alarm => {
      const previousFix = start && isAfterArming(start, alarm) ? start.fix : null;
      return (
        isAfterArming(observation, alarm) &&
        hasReachedZone(getZone(alarm), observation.fix, previousFix)
      );
    });
    const ringer = getAlarmRinger(this.runtime);
    await Promise.all(reachedAlarms.map(alarm => ringer.trigger(alarm)));
    if (this.registration && this.isNewest(observation)) {
      await this.recordObservation(observation);
    }
  }

  /** A `latest` in the future means that the phone's clock has been set back. */
  private isNewest({ seenMillis }: Observation): boolean {
    return seenMillis >= Math.min(this.latest?.seenMillis ?? 0, Date.now());
  }

  private async recordObservation(observation: Observation): Promise<void> {
    const { path } = getAlarmStores(this.runtime);
    const { start } = path.getState();
    this.latest = observation;
    this.updateRegistration();
    if (this.registration && (start === null || shouldReplacePathStart(start, observation))) {
      await path.update({ start: observation });
    }
  }
}

export const getAlarmMonitor = definePerRuntime(runtime => new AlarmMonitor(runtime));
