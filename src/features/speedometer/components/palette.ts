import { applyOpacity, colors, overLimitColors } from '../../../shared/constants/theme';

const NORMAL_PALETTE = {
  background: colors.background,
  card: colors.surface,
  border: colors.border,
  control: colors.surfaceRaised,
  track: colors.surfaceRaised,
  tick: colors.tick,
  speed: colors.accent,
  limit: colors.danger,
  limitTick: colors.danger,
  limitZone: applyOpacity(colors.danger, 0.75),
  text: colors.text,
  textSecondary: colors.textSecondary,
  textMuted: colors.textMuted,
};

export type Palette = Record<keyof typeof NORMAL_PALETTE, string>;

const OVER_LIMIT_PALETTE: Palette = {
  background: overLimitColors.background,
  card: overLimitColors.card,
  border: applyOpacity(colors.white, 0.16),
  control: applyOpacity(colors.white, 0.14),
  track: overLimitColors.card,
  tick: applyOpacity(colors.white, 0.45),
  speed: overLimitColors.text,
  limit: overLimitColors.text,
  limitTick: applyOpacity(colors.black, 0.7),
  limitZone: overLimitColors.card,
  text: overLimitColors.text,
  textSecondary: overLimitColors.textSecondary,
  textMuted: overLimitColors.textSecondary,
};

export function getPalette(isOverLimit: boolean): Palette {
  return isOverLimit ? OVER_LIMIT_PALETTE : NORMAL_PALETTE;
}
