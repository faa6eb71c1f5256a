import { hasErrorCode } from '../../src/api/ApiError';
import { HeadlessAccount } from '../stack/HeadlessAccount';
import { createDemoProduction } from './createDemoProduction';
import { TEST_LOGINS } from './testLogins';

/** Creates the test logins and their shared production through the API, unless the owner's account exists. */
export async function seedDemo(urls: { serverUrl: string; mailboxUrl: string }): Promise<void> {
  let owner: HeadlessAccount;
  try {
    owner = await HeadlessAccount.create(urls, TEST_LOGINS.owner);
  } catch (error) {
    if (hasErrorCode(error, 'email_taken')) return;
    throw error;
  }
  const productionId = await createDemoProduction(owner.session);
  for (const role of ['editor', 'viewer'] as const) {
    const member = await HeadlessAccount.create(urls, TEST_LOGINS[role]);
    await owner.addMember(productionId, member, role);
    await member.close();
  }
  await owner.close();
}
