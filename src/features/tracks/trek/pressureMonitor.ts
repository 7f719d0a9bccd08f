import type { Sensors } from '../../../shared/services/sensors';

const INTERVAL_MILLIS = 1000;
const WINDOW_MILLIS = 7000;

export type PressureMonitor = {
  /** Undefined without a barometer, and while the system delivers no readings. */
  getPressureHpa(): number | undefined;
  stop(): void;
};

type Reading = { pressureHpa: number; timestampMillis: number };

function isRecent({ timestampMillis }: Reading): boolean {
  return Math.abs(Date.now() - timestampMillis) < WINDOW_MILLIS;
}

/** Gives the median of the last 7 s, which ignores a gust or a squeeze of a sealed phone. */
export function startPressureMonitor(sensors: Sensors): PressureMonitor {
  let readings: Reading[] = [];
  const stop = sensors.subscribe('barometer', {
    intervalMillis: INTERVAL_MILLIS,
    onReading(pressureHpa) {
      // Some sensors report 0 while they start.
      if (pressureHpa > 0) {
        readings = [...readings.filter(isRecent), { pressureHpa, timestampMillis: Date.now() }];
      }
    },
    onUnavailable: () => undefined,
  });

  function getPressureHpa(): number | undefined {
    const pressuresHpa = readings.filter(isRecent).map(reading => reading.pressureHpa);
    return pressuresHpa.sort((first, second) => first - second)[
      Math.floor(pressuresHpa.length / 2)
    ];
  }

  return { getPressureHpa, stop };
}
