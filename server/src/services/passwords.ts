import bcrypt from 'bcrypt';
import type { Settings } from '../config/config.js';
import { MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH } from '../schemas/accounts.js';
import { ServiceError } from '../serviceError.js';

export async function hashNewPassword(password: string, settings: Settings): Promise<string> {
  if ([...password].length < MIN_PASSWORD_LENGTH) {
    throw new ServiceError(
      'password_too_short',
      `password must have at least ${MIN_PASSWORD_LENGTH} characters`,
    );
  }
  if (Buffer.byteLength(password) > MAX_PASSWORD_BYTES) {
    throw new ServiceError('password_too_long', `password must have at most ${MAX_PASSWORD_BYTES} bytes`);
  }
  return bcrypt.hash(password, settings.bcryptCost);
}

/** Takes as long without a `passwordHash`, so that timing does not reveal which addresses have accounts. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
  settings: Settings,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await bcrypt.hash(password, settings.bcryptCost);
    return false;
  }
  const isMatch = await bcrypt.compare(password, passwordHash);
  return isMatch && Buffer.byteLength(password) <= MAX_PASSWORD_BYTES;
}
