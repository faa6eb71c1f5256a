import type { HeadlessAccount } from '../../dev/stack/HeadlessAccount';
import { waitForMailedCode } from '../../dev/stack/mailbox';

/** Sets `password` by a mailed code, which revokes the sessions of the account's other devices. */
export async function resetPassword(
  { login: { email }, sessionManager }: HeadlessAccount,
  mailboxUrl: string,
  password: string,
): Promise<void> {
  await sessionManager.requestPasswordReset(email);
  const code = await waitForMailedCode(mailboxUrl, email, /^Reset/);
  await sessionManager.confirmPasswordReset({ email, code, password });
}
