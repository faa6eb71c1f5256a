import { z } from 'zod';

/** The HTTP status of each error code. */
export const errorStatuses = {
  invalid_request: 400,
  invalid_code: 400,
  password_too_short: 400,
  password_too_long: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  wrong_password: 403,
  email_not_verified: 403,
  membership_removed: 403,
  production_deleted: 403,
  role_read_only: 403,
  owner_required: 403,
  route_not_found: 404,
  production_not_found: 404,
  member_not_found: 404,
  invitation_not_found: 404,
  file_not_found: 404,
  email_taken: 409,
  already_member: 409,
  already_invited: 409,
  ownership_transfer_required: 409,
  file_key_conflict: 409,
  storage_quota_exceeded: 409,
  request_too_large: 413,
  file_too_large: 413,
  unsupported_file_type: 415,
  range_not_satisfiable: 416,
  checksum_mismatch: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

const errorCodeSchema = z.enum(Object.keys(errorStatuses) as ErrorCode[]).meta({ id: 'ErrorCode' });

export const errorBodySchema = z
  .object({
    code: errorCodeSchema,
    message: z.string().meta({ description: 'For developers. The app words its own message from code.' }),
  })
  .meta({ id: 'ErrorBody' });

export type ErrorBody = z.infer<typeof errorBodySchema>;
