import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import type { Settings } from '../config/config.js';
import type { CodePurpose } from '../database/accountTypes.js';
import type { Repositories } from '../database/types.js';
import { buildCodeMail } from '../mail/messages.js';
import type { User } from '../schemas/accounts.js';
import type { ServiceContext } from './context.js';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;

interface CodeAttempt {
  userId: string;
  purpose: CodePurpose;
  code: string;
}

/** Keyed, because a plain hash of six digits is reversed in a moment. */
function hashMailedCode({ userId, purpose, code }: CodeAttempt, settings: Settings): string {
  return createHmac('sha256', settings.jwtSecret).update(`${purpose}:${userId}:${code}`).digest('hex');
}

/** Does not wait for SMTP, whose delay would reveal that the address has an account. */
export async function sendCode(context: ServiceContext, user: User, purpose: CodePurpose): Promise<void> {
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  await context.database.mailedCodes.save({
    userId: user.id,
    purpose,
    codeHash: hashMailedCode({ userId: user.id, purpose, code }, context.settings),
    attemptCount: 0,
    expiresAt: Date.now() + CODE_LIFETIME_MINUTES * 60_000,
  });
  void context.mailer.sendMail(buildCodeMail(user.email, purpose, code, CODE_LIFETIME_MINUTES));
}

/**
 * Returns whether the code is right, and uses it up if so. The caller holds the user's lock, and commits
 * on a wrong code too, so that the attempt is counted.
 */
export async function consumeCode(
  { mailedCodes }: Repositories,
  settings: Settings,
  attempt: CodeAttempt,
): Promise<boolean> {
  const stored = await mailedCodes.find(attempt.userId, attempt.purpose);
  if (!stored || stored.expiresAt <= Date.now() || stored.attemptCount >= MAX_ATTEMPT_COUNT) return false;
  const isMatch = timingSafeEqual(
    Buffer.from(hashMailedCode(attempt, settings)),
    Buffer.from(stored.codeHash),
  );
  if (isMatch) await mailedCodes.delete(attempt.userId, attempt.purpose);
  else await mailedCodes.save({ ...stored, attemptCount: stored.attemptCount + 1 });
  return isMatch;
}
