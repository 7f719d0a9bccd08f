import { colors } from '../../../shared/constants/theme';
import { clamp } from '../../../shared/utils/clamp';

/** `max` is the band's highest whole value. The last band also holds every higher one. */
export type IndexBand<Name> = { name: Name; max: number; color: string };

export const AQI_BANDS = {
  european: [
    { name: 'good', max: 20, color: colors.success },
    { name: 'fair', max: 40, color: colors.tintOutdoor },
    { name: 'moderate', max: 60, color: colors.tintSky },
    { name: 'poor', max: 80, color: colors.orange },
    { name: 'veryPoor', max: 100, color: colors.danger },
    { name: 'extremelyPoor', max: 120, color: colors.tintMeasure },
  ],
  us: [
    { name: 'good', max: 50, color: colors.success },
    { name: 'moderate', max: 100, color: colors.tintSky },
    { name: 'sensitive', max: 150, color: colors.orange },
    { name: 'unhealthy', max: 200, color: colors.danger },
    { name: 'veryUnhealthy', max: 300, color: colors.tintMeasure },
    { name: 'hazardous', max: 500, color: colors.tintSafety },
  ],
} as const;

export const UV_BANDS = [
  { name: 'low', max: 2, color: colors.success },
  { name: 'moderate', max: 5, color: colors.tintSky },
  { name: 'high', max: 7, color: colors.orange },
  { name: 'veryHigh', max: 10, color: colors.danger },
  { name: 'extreme', max: 13, color: colors.tintMeasure },
] as const;

/** The band of the rounded `value`, and its position from 0 to 1 on a bar whose bands are equally wide. */
export function classifyIndex<Name>(
  value: number,
  bands: readonly [IndexBand<Name>, ...IndexBand<Name>[]],
): { name: Name; fraction: number } {
  const wholeValue = Math.round(value);
  const index = bands.slice(0, -1).filter(band => wholeValue > band.max).length;
  const { name, max } = bands[index] ?? bands[0];
  const min = bands[index - 1]?.max ?? 0;
  return { name, fraction: (index + clamp((wholeValue - min) / (max - min), 0, 1)) / bands.length };
}
