import type { TextStyle } from 'react-native';

export const colors = {
  background: '#070B16',
  surface: '#0F1626',
  surfaceRaised: '#172036',
  border: '#24304A',
  borderStrong: '#35446A',
  tick: '#46547A',
  text: '#F4F8FF',
  textSecondary: '#A9B6CF',
  textMuted: '#8190AD',
  accent: '#19C3FF',
  onAccent: '#04121C',
  success: '#3DDC97',
  warning: '#FFB020',
  danger: '#FF5A52',
  signRing: '#E0202A',
  tintOutdoor: '#8FDB6E',
  tintSky: '#FFD166',
  tintMeasure: '#B69CFF',
  tintSafety: '#FF8FB1',
  rain: '#6FB7FF',
  cloud: '#DCE5F7',
  skyTop: '#12294A',
  orange: '#FF8A3D',
  white: '#FFFFFF',
  black: '#000000',
} as const;

export const overLimitColors = {
  background: '#B3141B',
  card: '#8A0D13',
  text: '#FFFFFF',
  textSecondary: '#FFD9D6',
} as const;

export const mapColors = {
  land: '#0B1222',
  building: '#141E35',
  park: '#0E2A29',
  water: '#0B2B4A',
  street: '#25324F',
  majorRoad: '#364870',
  label: '#93A2BF',
} as const;

export const toneColors = {
  accent: colors.accent,
  success: colors.success,
  warning: colors.warning,
  danger: colors.danger,
  neutral: colors.textSecondary,
} as const;

export type Tone = keyof typeof toneColors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, inset: 12, card: 20, sheet: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  header: 44,
  button: 52,
  field: 52,
  searchPill: 50,
} as const;

export const durationsMillis = { fade: 160, sheet: 280, gauge: 300, pulse: 1600 } as const;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;

/** PostScript names, which are also the file names, so that both platforms resolve them. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  readout: 'BarlowSemiCondensed-SemiBold',
  readoutUnit: 'BarlowSemiCondensed-Medium',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Adds an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
