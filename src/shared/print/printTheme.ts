import type { PathStyle } from '../../pdf/compositionTypes';
import type { TextStyle } from './marks';

export const printColors = {
  text: '#16191d',
  textSecondary: '#555d67',
  rule: '#c4c9d0',
  tint: '#f0f2f4',
  accent: '#7e22ce',
  warning: '#9a3412',
  paper: '#ffffff',
} as const;

/** Sizes are in points. */
export const printTextStyles = {
  title: { size: 15, isBold: true },
  header: { size: 11, isBold: true },
  headerDetail: { size: 11, color: printColors.textSecondary },
  body: { size: 9 },
  bodyStrong: { size: 9, isBold: true },
  secondary: { size: 8, color: printColors.textSecondary },
  warning: { size: 8, isBold: true, color: printColors.warning },
  overline: { size: 7.5, isBold: true, color: printColors.textSecondary, letterSpacing: 0.5 },
} as const satisfies Record<string, TextStyle>;

export const THIN_RULE: PathStyle = { stroke: printColors.rule, strokeWidth: 0.5 };
export const STRONG_RULE: PathStyle = { stroke: printColors.text, strokeWidth: 0.75 };
