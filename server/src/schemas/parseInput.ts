import type { z } from 'zod';
import { ServiceError } from '../serviceError.js';
import { describeIssues } from './primitives.js';

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ServiceError('invalid_request', describeIssues(result.error));
  return result.data;
}
