import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from './primitives.js';

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores every byte after the 72nd. */
export const MAX_PASSWORD_BYTES = 72;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, { error: 'must be an e-mail address' });

const displayNameSchema = createTextSchema(80, 1).refine((name) => name.trim() !== '', {
  error: 'must not be blank',
});

/** The service checks the limits, so that each has its own error code. */
const newPasswordSchema = z.string().meta({
  minLength: MIN_PASSWORD_LENGTH,
  maxLength: MAX_PASSWORD_BYTES,
  description: `At most ${MAX_PASSWORD_BYTES} bytes of UTF-8.`,
});

const mailedCodeSchema = z.string().regex(/^\d{6}$/);

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    emailVerifiedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'User' });

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export const accountSchema = z
  .object({
    user: userSchema,
    storageUsedBytes: z.int(),
    storageQuotaBytes: z.int(),
    sharedOwnedProductions: z
      .array(z.object({ id: idSchema, title: z.string() }))
      .meta({ description: 'Productions to transfer or delete before the account can be deleted.' }),
  })
  .meta({ id: 'Account' });

export const signUpRequestSchema = z
  .object({ email: emailSchema, password: newPasswordSchema, displayName: displayNameSchema })
  .meta({ id: 'SignUpRequest' });

export const loginRequestSchema = z
  .object({ email: emailSchema, password: z.string() })
  .meta({ id: 'LoginRequest' });

export const refreshTokenRequestSchema = z
  .object({ refreshToken: z.string().max(200) })
  .meta({ id: 'RefreshTokenRequest' });

export const passwordResetCodeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'PasswordResetCodeRequest' });

export const passwordResetRequestSchema = z
  .object({ email: emailSchema, code: mailedCodeSchema, password: newPasswordSchema })
  .meta({ id: 'PasswordResetRequest' });

export const emailConfirmationRequestSchema = z
  .object({ code: mailedCodeSchema })
  .meta({ id: 'EmailConfirmationRequest' });

export const accountUpdateRequestSchema = z
  .object({ displayName: displayNameSchema })
  .meta({ id: 'AccountUpdateRequest' });

export const accountDeletionRequestSchema = z
  .object({ password: z.string() })
  .meta({ id: 'AccountDeletionRequest' });

export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Account = z.infer<typeof accountSchema>;
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;
export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;
