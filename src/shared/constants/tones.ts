import { colors } from './theme';

/** The colours of a tinted surface, by meaning. */
export const TONES = {
  accent: { tintColor: colors.accentTint, iconColor: colors.accent, textColor: colors.accentText },
  neutral: { tintColor: colors.raised, iconColor: colors.textSecondary, textColor: colors.text },
  success: { tintColor: colors.successTint, iconColor: colors.success, textColor: colors.success },
  warning: { tintColor: colors.warningTint, iconColor: colors.warning, textColor: colors.warning },
  danger: { tintColor: colors.dangerTint, iconColor: colors.danger, textColor: colors.dangerText },
} as const;

export type Tone = keyof typeof TONES;
