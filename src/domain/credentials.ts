import { countCodePoints } from './text';

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores every byte after the 72nd. */
export const MAX_PASSWORD_BYTES = 72;
export const MAX_DISPLAY_NAME_LENGTH = 80;

export function isEmailValid(email: string): boolean {
  return /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/i.test(email.trim());
}

export function getNewPasswordError(password: string): 'tooShort' | 'tooLong' | null {
  if (countCodePoints(password) < MIN_PASSWORD_LENGTH) return 'tooShort';
  return new TextEncoder().encode(password).length > MAX_PASSWORD_BYTES ? 'tooLong' : null;
}

/** Returns the six digits of a code that may be pasted with spaces or a dash, or null if there are not six. */
export function parseMailedCode(text: string): string | null {
  const digits = text.replace(/[\s-]/g, '');
  return /^\d{6}$/.test(digits) ? digits : null;
}
