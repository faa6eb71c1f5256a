/** By the API's error code. */
export const requestErrors = {
  offline: 'Spikebook cannot reach the server. Check your connection and try again.',
  unknown: 'That did not work. Try again in a moment.',
  invalid_credentials: 'That e-mail and password do not match. Try again, or reset your password.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  wrong_password: 'That is not your password.',
  unauthorized: 'Sign in again first, from the Productions list.',
  email_taken: 'This address already has an account. Sign in, or reset the password.',
  email_not_verified: 'Confirm your own e-mail first, in Account.',
  already_member: 'This person is already a collaborator.',
  already_invited: 'This address already has an invitation.',
  invitation_not_found: 'That invitation has been withdrawn.',
  member_not_found: 'That person is no longer a collaborator.',
  production_not_found: 'This production has not reached the server yet. Try again once it has synced.',
  owner_required: 'Only the owner can do that.',
  ownership_transfer_required: 'First transfer or delete each shared production that you own.',
  rate_limited: 'Too many attempts. Wait a few minutes, then try again.',
} as const;
