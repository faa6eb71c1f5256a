import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0d1117',
  surface: '#161b22',
  raised: '#21262d',
  border: 'rgba(139, 148, 158, 0.2)',
  borderStrong: 'rgba(139, 148, 158, 0.45)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#e6edf3',
  textSecondary: '#8b949e',
  textOnAccent: '#ffffff',
  textOnBright: '#0d1117',
  accent: '#a855f7',
  /** Under white text, where `accent` has less than 4.5:1 contrast. */
  accentFill: '#9333ea',
  /** Small text on a surface, where `accent` has less than 4.5:1 contrast. */
  accentText: '#c99bfb',
  accentTint: 'rgba(168, 85, 247, 0.15)',
  success: '#10b981',
  successTint: 'rgba(16, 185, 129, 0.12)',
  warning: '#f59e0b',
  warningTint: 'rgba(245, 158, 11, 0.12)',
  danger: '#ef4444',
  dangerText: '#f87171',
  dangerTint: 'rgba(239, 68, 68, 0.12)',
  paper: '#f6f3ec',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { sm: 8, md: 12, lg: 16, round: 999 } as const;

/** Each weight is a family of its own, so set `fontFamily` and never `fontWeight`. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textStyles = {
  largeTitle: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  header: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export const TOUCH_TARGET = 44;

/** From this window width, screens use side panes. */
export const TABLET_MIN_WIDTH = 768;

/** The widest that a column of rows or a form grows. */
export const CONTENT_MAX_WIDTH = 680;

/** The largest system text scale. */
export const MAX_FONT_SCALE = 2;

/** The largest system text scale of a title, which both systems also enlarge less than body text. */
export const TITLE_MAX_FONT_SCALE = 1.6;

/** The largest system text scale in bars, whose height must leave room for the content. */
export const BAR_MAX_FONT_SCALE = 1.3;
