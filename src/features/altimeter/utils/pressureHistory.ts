import { z } from 'zod';

import { computePressureRatio } from './atmosphere';

const MINUTE_MILLIS = 60_000;
export const HISTORY_MILLIS = 360 * MINUTE_MILLIS;
const SAMPLE_INTERVAL_MILLIS = 5 * MINUTE_MILLIS;
const MAX_LATEST_AGE_MILLIS = 15 * MINUTE_MILLIS;
const MIN_TREND_SPAN_MILLIS = 60 * MINUTE_MILLIS;
const PREFERRED_TREND_SPAN_MILLIS = 180 * MINUTE_MILLIS;

/** Real air differs from the standard atmosphere by up to about this fraction of a height correction. */
const CORRECTION_ERROR_RATIO = 0.06;
/** Over a larger height difference, that error is as large as ordinary weather. */
const MAX_CORRECTED_HEIGHT_M = 300;
const MIN_CHANGE_HPA = 1;
/** A larger uncertainty could hide a change in the weather, so the trend is not called steady. */
const MAX_STEADY_UNCERTAINTY_HPA = 3;

export const pressureSampleSchema = z.object({
  timestampMillis: z.number(),
  pressureHpa: z.number(),
  /** The GPS altitude and its accuracy, which separate a climb from weather. */
  altitudeM: z.number(),
  accuracyM: z.number(),
});

export type PressureSample = z.infer<typeof pressureSampleSchema>;

export type PressureTrend =
  | { state: 'rising' | 'falling' | 'steady'; changeHpa: number; spanMillis: number }
  | { state: 'collecting' | 'heightChanged' | 'uncertain' };

/** A sample as it would have read at the altitude of the latest sample. */
type CorrectedSample = {
  timestampMillis: number;
  /** Corrected only when the height difference exceeds GPS noise, which would otherwise roughen the line. */
  pressureHpa: number;
  /** Always corrected. */
  correctedHpa: number;
  uncertaintyHpa: number;
};

function listRecentSamples(samples: PressureSample[], nowMillis: number): PressureSample[] {
  return samples.filter(({ timestampMillis }) => timestampMillis >= nowMillis - HISTORY_MILLIS);
}

/** Returns `samples` itself while the last one is under five minutes old. */
export function addPressureSample(
  samples: PressureSample[],
  sample: PressureSample,
): PressureSample[] {
  const elapsedMillis = sample.timestampMillis - (samples.at(-1)?.timestampMillis ?? -Infinity);
  if (Math.abs(elapsedMillis) < SAMPLE_INTERVAL_MILLIS) {
    return samples;
  }
  // After the clock has been set back, some samples lie in the future.
  const pastSamples = samples.filter(each => each.timestampMillis < sample.timestampMillis);
  return [...listRecentSamples(pastSamples, sample.timestampMillis), sample];
}

function correctSample(sample: PressureSample, latest: PressureSample): CorrectedSample {
  const { timestampMillis, pressureHpa, altitudeM } = sample;
  const computeCorrectionHpa = (toAltitudeM: number): number =>
    pressureHpa * (computePressureRatio(toAltitudeM) / computePressureRatio(altitudeM) - 1);
  const correctionHpa = computeCorrectionHpa(latest.altitudeM);
  const noiseHpa = computeCorrectionHpa(
    altitudeM - 2 * Math.hypot(sample.accuracyM, latest.accuracyM),
  );
  return {
    timestampMillis,
    pressureHpa: Math.abs(correctionHpa) > noiseHpa ? pressureHpa + correctionHpa : pressureHpa,
    correctedHpa: pressureHpa + correctionHpa,
    uncertaintyHpa: noiseHpa + CORRECTION_ERROR_RATIO * Math.abs(correctionHpa),
  };
}

/** The last six hours at the altitude of the latest sample, without samples from far above or below it. */
export function correctSamplesForAltitude(
  samples: PressureSample[],
  nowMillis: number,
): CorrectedSample[] {
  const latest = samples.at(-1);
  if (latest === undefined) {
    return [];
  }
  return listRecentSamples(samples, nowMillis)
    .filter(sample => Math.abs(sample.altitudeM - latest.altitudeM) <= MAX_CORRECTED_HEIGHT_M)
    .map(sample => correctSample(sample, latest));
}

/** Compares the latest sample with the one nearest to three hours before it. */
export function computePressureTrend(samples: PressureSample[], nowMillis: number): PressureTrend {
  const latest = samples.at(-1);
  if (latest === undefined || nowMillis - latest.timestampMillis > MAX_LATEST_AGE_MILLIS) {
    return { state: 'collecting' };
  }
  type Timed = { timestampMillis: number };
  const getSpanMillis = (sample: Timed): number => latest.timestampMillis - sample.timestampMillis;
  const isOldEnough = (sample: Timed): boolean => getSpanMillis(sample) >= MIN_TREND_SPAN_MILLIS;
  const getSpanErrorMillis = (sample: Timed): number =>
    Math.abs(getSpanMillis(sample) - PREFERRED_TREND_SPAN_MILLIS);
  const [baseline] = correctSamplesForAltitude(samples, nowMillis)
    .filter(isOldEnough)
    .sort((first, second) => getSpanErrorMillis(first) - getSpanErrorMillis(second));
  if (baseline === undefined) {
    const hasOlderSamples = listRecentSamples(samples, nowMillis).some(isOldEnough);
    return { state: hasOlderSamples ? 'heightChanged' : 'collecting' };
  }

  const changeHpa = latest.pressureHpa - baseline.pressureHpa;
  const correctedChangeHpa = latest.pressureHpa - baseline.correctedHpa;
  const thresholdHpa = Math.max(MIN_CHANGE_HPA, baseline.uncertaintyHpa);
  const spanMillis = getSpanMillis(baseline);
  if (Math.min(Math.abs(changeHpa), Math.abs(correctedChangeHpa)) > thresholdHpa) {
    return { state: changeHpa > 0 ? 'rising' : 'falling', changeHpa, spanMillis };
  }
  const isSteady =
    Math.abs(changeHpa) <= MIN_CHANGE_HPA && thresholdHpa <= MAX_STEADY_UNCERTAINTY_HPA;
  return isSteady ? { state: 'steady', changeHpa, spanMillis } : { state: 'uncertain' };
}
