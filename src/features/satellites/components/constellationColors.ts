import { colors } from '../../../shared/constants/theme';
import type { Constellation } from '../../../shared/services/gnss';

export const CONSTELLATION_COLORS: Record<Constellation, string> = {
  gps: colors.accent,
  galileo: colors.success,
  glonass: colors.tintSky,
  beidou: colors.tintMeasure,
  qzss: colors.tintSafety,
  navic: colors.orange,
  sbas: colors.cloud,
  unknown: colors.textSecondary,
};
