import type { LocationRegistration } from '../../core/location/LocationManager';
import { HIGH_RATE } from '../../core/location/locationPlan';
import { type AppRuntime, definePerRuntime } from '../../core/runtime/appRuntime';
import { showConfirmation } from '../../core/runtime/userActions';
import { i18n } from '../../i18n';
import type { Unsubscribe } from '../../shared/services/subscription';
import type { Fix } from '../../shared/types/geo';
import { createOdometer } from '../../shared/utils/odometer';
import { selectLiveFix } from '../../store/locationStore';
import { computeRecordingDurationS } from '../../store/recordingsStore';
import { getMeterStore, getSessionStore, getTripsStore } from './store';
import { selectSpeedMs } from './utils/displaySpeed';
import { measureProgress } from './utils/measureProgress';
import { INITIAL_OVER_SPEED_STATE, updateOverSpeed } from './utils/overSpeed';
import { addProgress, EMPTY_STATISTICS, type Progress } from './utils/speedStatistics';
import { type ActiveTrip, addTripProgress, createTrip, finishTrip } from './utils/trip';

/** Measures while the app is open and either the screen is visible or a trip is recording. */
class SpeedometerController {
  private odometer = createOdometer();
  private registration: LocationRegistration | null = null;
  private releaseKeepAwake: Unsubscribe | null = null;
  private screenCount = 0;
  private readonly meter;
  private readonly session;

  constructor(private readonly runtime: AppRuntime) {
    this.meter = getMeterStore(runtime);
    this.session = getSessionStore(runtime);
    runtime.persistence.addEraseListener(() => this.restartMeasuring());
  }

  /** Resumes the stored trip. */
  async start(): Promise<void> {
    const { device, location } = this.runtime.stores;
    device.subscribe((state, previousState) => {
      if (state.isForeground !== previousState.isForeground) {
        this.handleForegroundChange(state.isForeground);
      }
    });
    location.subscribe(state => selectLiveFix(state) === null && this.clearOverSpeed());
    this.meter.subscribe(() => {
      this.publishRecording();
      this.updateMeasuring();
    });
    await this.meter.load();
    await this.discardTripIfFinished();
    this.publishRecording();
    this.updateMeasuring();
  }

  /** Measures until the returned function is called. */
  attachScreen(): Unsubscribe {
    this.screenCount += 1;
    this.updateMeasuring();
    return () => {
      this.screenCount -= 1;
      this.updateMeasuring();
    };
  }

  async startTrip(): Promise<void> {
    if (!(await this.meter.load()) || this.meter.getState().trip !== null) {
      return;
    }
    this.odometer = createOdometer();
    this.resetStatistics();
    this.runtime.services.vibration.vibrate('confirm');
    await this.meter.update({ trip: createTrip(new Date()) });
  }

  /** When the trip cannot be stored, it keeps recording. */
  async stopTrip(): Promise<void> {
    const trip = this.getTimedTrip();
    if (trip === null || !(await getTripsStore(this.runtime).put(finishTrip(trip, new Date())))) {
      return;
    }
    this.session.setState({ statistics: trip.statistics });
    if (await this.meter.update({ trip: null })) {
      showConfirmation(this.runtime, i18n.t('speedometer.trip.saved'));
    }
  }

  async discardTrip(): Promise<void> {
    await this.meter.update({ trip: null });
  }

  resetStatistics(): void {
    this.session.setState({ statistics: EMPTY_STATISTICS });
  }

  async resetOdometer(): Promise<void> {
    await this.meter.update({ odometerM: 0 });
  }

  /** Stopping takes two writes, and the process can end between them. */
  private async discardTripIfFinished(): Promise<void> {
    const { trip } = this.meter.getState();
    if (trip === null) {
      return;
    }
    const trips = getTripsStore(this.runtime);
    if ((await trips.load()) && trips.getState().items.some(({ id }) => id === trip.id)) {
      await this.discardTrip();
    }
  }

  /** The active trip, with its duration brought up to the present. */
  private getTimedTrip(): ActiveTrip | null {
    const { trip } = this.meter.getState();
    const recording = this.runtime.stores.recordings.getState().trip;
    return trip && recording
      ? { ...trip, durationS: computeRecordingDurationS(recording, Date.now()) }
      : trip;
  }

  /** The recording's clock starts from the stored duration, and runs only in the foreground. */
  private publishRecording(): void {
    const { recordings, device } = this.runtime.stores;
    const trip = this.getTimedTrip();
    recordings.setState({
      trip: trip && {
        label: i18n.t('speedometer.trip.recording'),
        route: 'Speedometer',
        distanceM: trip.statistics.distanceM,
        elapsedMillis: trip.durationS * 1000,
        runningSinceMillis: device.getState().isForeground ? Date.now() : null,
        stop: () => this.stopTrip(),
      },
    });
  }

  private handleForegroundChange(isForeground: boolean): void {
    this.restartMeasuring();
    this.updateMeasuring();
    const trip = this.getTimedTrip();
    if (trip === null) {
      return;
    }
    this.meter.update({ trip });
    if (isForeground) {
      this.runtime.stores.toasts.show({ message: i18n.t('speedometer.trip.resumed') });
    }
  }

  private updateMeasuring(): void {
    const isNeeded = this.screenCount > 0 || this.meter.getState().trip !== null;
    this.setRegistered(isNeeded);
    this.setKeepAwake(isNeeded && this.runtime.stores.device.getState().isForeground);
  }

  /** A display timeout moves the app to the background, which would pause the trip on any screen. */
  private setKeepAwake(isNeeded: boolean): void {
    if (isNeeded) {
      this.releaseKeepAwake ??= this.runtime.services.keepAwake.acquire();
    } else {
      this.releaseKeepAwake?.();
      this.releaseKeepAwake = null;
    }
  }

  private setRegistered(isNeeded: boolean): void {
    if (isNeeded && this.registration === null) {
      this.registration = this.runtime.location.register({
        ...HIGH_RATE,
        onFix: fix => this.handleFix(fix),
      });
    } else if (!isNeeded && this.registration !== null) {
      this.registration.release();
      this.registration = null;
      this.restartMeasuring();
    }
  }

  /** Forgets the last position, so that the way to the next fix is not counted. */
  private restartMeasuring(): void {
    this.odometer = createOdometer();
    this.clearOverSpeed();
  }

  private clearOverSpeed(): void {
    this.session.setState({ overSpeed: INITIAL_OVER_SPEED_STATE });
  }

  private async handleFix(fix: Fix): Promise<void> {
    const locationState = this.runtime.stores.location.getState();
    // The first fix can come from the system's cache, and predate a pause.
    if (locationState.isStale) {
      return;
    }
    const speedMs = selectSpeedMs(locationState);
    this.checkLimit(speedMs);
    const { odometer, progress } = measureProgress(this.odometer, fix, speedMs);
    this.odometer = odometer;
    if (progress) {
      await this.recordProgress(progress);
    }
  }

  private async recordProgress(progress: Progress): Promise<void> {
    this.session.setState(({ statistics }) => ({ statistics: addProgress(statistics, progress) }));
    const trip = this.getTimedTrip();
    if (trip || progress.distanceM > 0) {
      await this.meter.update(state => ({
        odometerM: state.odometerM + progress.distanceM,
        trip: trip ? addTripProgress(trip, progress) : state.trip,
      }));
    }
  }

  private checkLimit(speedMs: number | null): void {
    const { services, stores } = this.runtime;
    const { limitMs, soundOn } = stores.speedSettings.getState();
    const previousOverSpeed = this.session.getState().overSpeed;
    const overSpeed = updateOverSpeed(previousOverSpeed, speedMs, limitMs);
    this.session.setState({ overSpeed });
    if (!overSpeed.isActive || previousOverSpeed.isActive) {
      return;
    }
    services.vibration.vibrate('overSpeed');
    if (soundOn) {
      services.sound.playSound('overSpeed');
    }
    if (this.screenCount === 0) {
      stores.toasts.show({ message: i18n.t('speedometer.overLimit.toast'), tone: 'danger' });
    }
  }
}

export const getSpeedometer = definePerRuntime(runtime => new SpeedometerController(runtime));
