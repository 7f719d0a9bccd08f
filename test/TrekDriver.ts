import { FakePhone } from '../dev/fakes/FakePhone';
import type { AppRuntime } from '../src/core/runtime/appRuntime';
import { readDocument } from '../src/features/tracks/library/trackChunks';
import { getTrackSummaries } from '../src/features/tracks/library/trackLibrary';
import type { TrekFix } from '../src/features/tracks/trek/smoothAltitude';
import { getTrekRecorder } from '../src/features/tracks/trek/TrekRecorder';
import { createTimeSlicer } from '../src/features/tracks/utils/createTimeSlicer';
import { computeRecordingDurationS } from '../src/store/recordingsStore';
import { startRuntime, terminateProcess } from './startRuntime';

export const HOUR_S = 3600;

export function advanceClock(durationS: number): void {
  jest.setSystemTime(Date.now() + durationS * 1000);
}

/** Drives a trek northwards along 8° E on a fake phone, across restarts of the app. */
export class TrekDriver {
  private constructor(
    readonly phone: FakePhone,
    public runtime: AppRuntime,
  ) {}

  static async createRecording(): Promise<TrekDriver> {
    const phone = new FakePhone();
    const driver = new TrekDriver(phone, (await startRuntime({ phone })).runtime);
    await driver.startTrek();
    return driver;
  }

  get recorder() {
    return getTrekRecorder(this.runtime);
  }

  async launchApp(): Promise<void> {
    this.runtime = (await startRuntime({ phone: this.phone })).runtime;
  }

  endProcess(): void {
    terminateProcess(this.phone);
  }

  async startTrek(): Promise<void> {
    await this.recorder.start();
    await this.runtime.location.waitUntilIdle();
  }

  async walkTo(lat: number, afterS = 0): Promise<void> {
    advanceClock(afterS);
    await this.phone.emitFix({ lat, lon: 8, speedMs: 1.2 });
  }

  /** Sets the clock to each fix, and emits its pressure, if any, just before it. */
  async emitFixes(fixes: TrekFix[]): Promise<void> {
    for (const { pressureHpa, ...fix } of fixes) {
      jest.setSystemTime(fix.timestampMillis);
      if (pressureHpa !== undefined) {
        this.phone.sensors.emit('barometer', pressureHpa);
      }
      await this.phone.emitFix(fix);
    }
  }

  /** 12 m and 10 s apart, from 46° N. */
  async walkSteps(stepCount: number, firstStep = 0): Promise<void> {
    for (let step = firstStep; step < firstStep + stepCount; step += 1) {
      await this.walkTo(46 + (step * 12) / 111_195, 10);
    }
  }

  async stopAndRead() {
    await this.recorder.stop('Walk');
    const [track] = getTrackSummaries(this.runtime).getState().items;
    const { gpx } = await readDocument(this.runtime.persistence, track, createTimeSlicer());
    return { track, segments: gpx.tracks[0].segments };
  }

  getShownDurationS(): number | null {
    const { trek } = this.runtime.stores.recordings.getState();
    return trek && computeRecordingDurationS(trek, Date.now());
  }
}
