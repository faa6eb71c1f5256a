import { z } from 'zod';

/** PostgreSQL cannot store a NUL character or an unpaired surrogate. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

export const idSchema = z.stringFormat('uuid', /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const colorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/);

/** A fractional index, compared bytewise. */
export const orderKeySchema = z.string().regex(/^[0-9A-Za-z]{1,1000}$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0);

/** Returns a string schema whose length limits count Unicode code points. */
export function createTextSchema(maxLength: number, minLength = 0): z.ZodString {
  return z
    .string()
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), {
      error: 'must not contain a NUL character or an unpaired surrogate',
    })
    .refine(
      (text) => {
        const codePointCount = [...text].length;
        return codePointCount >= minLength && codePointCount <= maxLength;
      },
      { error: `must have between ${minLength} and ${maxLength} code points` },
    )
    .meta({ minLength, maxLength });
}

/** Names the first few invalid values; a stroke can have thousands. */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 3)
    .map((issue) => `${issue.path.join('.') || 'value'}: ${issue.message}`)
    .join('; ');
}
