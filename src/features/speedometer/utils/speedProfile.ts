import { z } from 'zod';

/** Even, so that samples merge in pairs. */
const MAX_SAMPLE_COUNT = 80;

/** A trip's speed over time, in a bounded number of samples. */
export const speedProfileSchema = z.object({
  intervalS: z.number().positive(),
  samples: z.array(z.tuple([z.number().describe('elapsedS'), z.number().describe('speedMs')])),
});

export type SpeedProfile = z.infer<typeof speedProfileSchema>;

type SpeedSample = SpeedProfile['samples'][number];

export const EMPTY_PROFILE: SpeedProfile = { intervalS: 1, samples: [] };

function createSample(elapsedS: number, speedMs: number): SpeedSample {
  return [Math.round(elapsedS), Math.round(speedMs * 10) / 10];
}

function mergePairs(samples: SpeedSample[]): SpeedSample[] {
  return samples.flatMap(([elapsedS, speedMs], index) => {
    const previousSample = index % 2 === 1 ? samples[index - 1] : undefined;
    return previousSample ? [createSample(elapsedS, (previousSample[1] + speedMs) / 2)] : [];
  });
}

/** Adds a sample once per interval. A full profile halves its resolution. */
export function addSpeedSample(
  profile: SpeedProfile,
  elapsedS: number,
  speedMs: number | null,
): SpeedProfile {
  const [lastElapsedS = -Infinity] = profile.samples.at(-1) ?? [];
  if (speedMs === null || Math.round(elapsedS) - lastElapsedS < profile.intervalS) {
    return profile;
  }
  const samples = [...profile.samples, createSample(elapsedS, speedMs)];
  return samples.length < MAX_SAMPLE_COUNT
    ? { ...profile, samples }
    : { intervalS: profile.intervalS * 2, samples: mergePairs(samples) };
}
