export const LIGHT_COLORS = {
  background: '#ECEEF1',
  surface: '#FFFFFF',
  surfaceMuted: '#F4F5F7',
  surfaceInverse: '#1B2028',
  onInverse: '#FFFFFF',
  onInverseMuted: '#B4BBC6',
  /** Behind pictures of parts, which are drawn and photographed for a light ground. */
  imageSurface: '#F4F5F7',
  text: '#171B21',
  textMuted: '#565E6B',
  primary: '#171B21',
  onPrimary: '#FFFFFF',
  border: '#D8DCE2',
  controlBorder: '#7A8391',
  accent: '#FFC629',
  onAccent: '#1D1A0E',
  highlight: '#FFE699',
  success: '#0F6B3F',
  successSurface: '#E1F4E9',
  warning: '#8A4B00',
  warningSurface: '#FFF1D6',
  danger: '#B42318',
  dangerSurface: '#FDECEA',
  /** Behind text and buttons that lie over the camera or a photo. */
  scrim: 'rgba(18, 21, 26, 0.72)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#12151A',
  surface: '#1B2028',
  surfaceMuted: '#262C36',
  surfaceInverse: '#2A313C',
  imageSurface: '#DDE1E7',
  text: '#E9ECF1',
  textMuted: '#A2AAB7',
  primary: '#E9ECF1',
  onPrimary: '#171B21',
  border: '#2E3540',
  controlBorder: '#6E7887',
  highlight: '#5C4E1E',
  success: '#6FD6A0',
  successSurface: '#15352A',
  warning: '#F5BC62',
  warningSurface: '#3A2C12',
  danger: '#FF9585',
  dangerSurface: '#3D211D',
};

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export type SpacingName = keyof typeof SPACING;

export const RADII = { tag: 4, button: 8, field: 10, card: 12, sheet: 20, pill: 999 };

export const SIZES = { touchTarget: 48, compactControl: 36, field: 50, maxContentWidth: 640 };

/** Extends a compact control to the full touch target. */
export const COMPACT_HIT_SLOP = (SIZES.touchTarget - SIZES.compactControl) / 2;

export const OPACITIES = { pressed: 0.6, disabled: 0.45 };
