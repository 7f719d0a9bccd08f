import type { GnssSignal } from '../../src/shared/services/gnss';
import type { HeadingAccuracy } from '../../src/shared/services/sensors';
import type { LatLon } from '../../src/shared/types/geo';
import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  toRadians,
} from '../../src/shared/utils/geodesy';
import { DEFAULT_POSITION } from '../fakes/fakeLocation';
import type { FakePhone } from '../fakes/FakePhone';
import { SIMULATED_SIGNALS } from './simulatedSignals';
import walkingLoopText from '../data/helsinki/walking_loop.geojson?raw';

const GRAVITY_MS2 = 9.80665;
const SENSOR_INTERVAL_MILLIS = 50;

export const WALKING_LOOP: LatLon[] = JSON.parse(
  walkingLoopText,
).features[0].geometry.coordinates.map(([lon, lat]: [number, number]) => ({ lat, lon }));

/** Feeds the fake phone with fixes and sensor readings. Scenarios and the controls change its fields. */
export class Simulator {
  hasSignal = true;
  position: LatLon = DEFAULT_POSITION;
  /** Above 0, the position follows the walking loop. */
  speedMs = 0;
  accuracyM = 4;
  altitudeM: number | null = 18;
  magneticHeadingDeg = 38;
  headingAccuracy: HeadingAccuracy = 'high';
  /** Positive when the right edge (x) or the top edge (y) is high. */
  tiltDeg = { x: 2.4, y: -1.1 };
  pressureHpa = 1006.3;
  signals: GnssSignal[] = SIMULATED_SIGNALS;
  clockErrorMillis = 420;
  private targetIndex: number | null = null;
  private courseDeg = 48;

  constructor(private readonly phone: FakePhone) {}

  start(): void {
    setTimeout(() => this.emitPosition(), 200);
    setInterval(() => this.emitPosition(), 1000);
    setInterval(() => this.emitSensorReadings(), SENSOR_INTERVAL_MILLIS);
  }

  private moveAlongLoop(distanceM: number): void {
    const distancesM = WALKING_LOOP.map(point => computeDistanceM(point, this.position));
    this.targetIndex ??= distancesM.indexOf(Math.min(...distancesM));
    const target = WALKING_LOOP[this.targetIndex] ?? DEFAULT_POSITION;
    const legM = computeDistanceM(this.position, target);
    if (legM > distanceM) {
      this.courseDeg = computeBearingDeg(this.position, target);
      this.position = computeDestination(this.position, this.courseDeg, distanceM);
    } else {
      this.position = target;
      this.targetIndex = (this.targetIndex + 1) % WALKING_LOOP.length;
      this.moveAlongLoop(distanceM - legM);
    }
  }

  private emitPosition(): void {
    const { phone, speedMs, accuracyM, altitudeM } = this;
    if (speedMs > 0) {
      this.moveAlongLoop(speedMs);
    }
    if (this.hasSignal && phone.permissions.isLocationEnabled) {
      phone.emitFix({
        ...this.position,
        speedMs,
        accuracyM,
        altitudeM,
        headingDeg: this.courseDeg,
      });
      phone.gnss.signals.emit(this.signals);
      phone.gnss.time.emit({
        satelliteTimeMillis: Date.now() - this.clockErrorMillis,
        deviceTimeMillis: Date.now(),
      });
    }
  }

  private emitSensorReadings(): void {
    const { sensors } = this.phone;
    const getWave = (periodMillis: number): number =>
      Math.sin((2 * Math.PI * Date.now()) / periodMillis);
    const x = GRAVITY_MS2 * Math.sin(toRadians(this.tiltDeg.x));
    const y = GRAVITY_MS2 * Math.sin(toRadians(this.tiltDeg.y));
    sensors.emit('accelerometer', {
      x,
      y,
      z: Math.sqrt(Math.max(0, GRAVITY_MS2 ** 2 - x * x - y * y)) + 0.02 * getWave(900),
    });
    sensors.emit('gyroscope', {
      x: 0.04 * getWave(1700),
      y: 0.06 * getWave(2900),
      z: 0.02 * getWave(1100),
    });
    sensors.emit('magnetometer', {
      x: -9.2 + getWave(3100),
      y: 11.8 + getWave(2300),
      z: -50.1 + getWave(4100),
    });
    sensors.emit('barometer', this.pressureHpa + 0.02 * getWave(3700));
    sensors.emit('light', 320 + 25 * getWave(5300));
    sensors.emit('heading', {
      magneticDeg: this.magneticHeadingDeg,
      accuracy: this.headingAccuracy,
    });
  }
}
