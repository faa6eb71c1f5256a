import {
  getNewPasswordError,
  isEmailValid,
  MAX_PASSWORD_BYTES,
  MIN_PASSWORD_LENGTH,
  parseMailedCode,
} from '../../domain/credentials';
import { i18n } from '../../i18n';

// Each function returns the message to show beside its field, or null if the value is valid.

export function validateEmail(email: string): string | null {
  return isEmailValid(email) ? null : i18n.t('auth.invalid.email');
}

export function validateCurrentPassword(password: string): string | null {
  return password ? null : i18n.t('auth.invalid.passwordMissing');
}

export function validateNewPassword(password: string): string | null {
  const error = getNewPasswordError(password);
  if (error === 'tooShort') return i18n.t('auth.invalid.passwordTooShort', { count: MIN_PASSWORD_LENGTH });
  return error && i18n.t('auth.invalid.passwordTooLong', { count: MAX_PASSWORD_BYTES });
}

export function validateDisplayName(displayName: string): string | null {
  return displayName.trim() ? null : i18n.t('auth.invalid.displayName');
}

export function validateMailedCode(code: string): string | null {
  return parseMailedCode(code) ? null : i18n.t('auth.invalid.code');
}
