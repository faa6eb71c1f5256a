import type { CollaboratorRole } from '../../src/api/types';
import { createProduction } from '../../src/database/repositories/productions';
import { startTestBackend, type TestBackend } from '../stack/testBackend';
import { startFaultProxy, type FaultProxy } from '../testing/faultProxy';
import {
  addMember,
  MANY_ACCOUNTS_SETTINGS,
  signUpTestAccount,
  type TestAccount,
} from '../testing/testAccounts';
import { TestDevice } from '../testing/TestDevice';

type ProxiedDevice = TestDevice & { proxy: FaultProxy; account: TestAccount };

interface SyncTestBed {
  getBackend(): TestBackend;
  /** Signs in to `account`, or to a new one. */
  addDevice(options?: { account?: TestAccount; timeoutMs?: number }): Promise<ProxiedDevice>;
  /** Returns a new user's device with a synced production. */
  addOwner(): Promise<{ owner: ProxiedDevice; productionId: string }>;
  /** Returns a new member's device, which has synced. */
  addCollaborator(
    owner: TestDevice,
    productionId: string,
    role?: CollaboratorRole,
  ): Promise<ProxiedDevice & { membershipId: string }>;
}

/** Starts one real server for the test file. Each device reaches it through a proxy of its own. */
export function setUpSyncTests(settings: Record<string, string> = {}): SyncTestBed {
  let backend: TestBackend;
  const devices: (TestDevice & { proxy: FaultProxy })[] = [];

  beforeAll(async () => {
    backend = await startTestBackend({ ...MANY_ACCOUNTS_SETTINGS, LOG_LEVEL: 'silent', ...settings });
  });
  afterEach(async () => {
    for (const device of devices.splice(0)) await Promise.all([device.destroy(), device.proxy.stop()]);
  });
  afterAll(() => backend.stop());

  const addDevice: SyncTestBed['addDevice'] = async ({ account, timeoutMs } = {}) => {
    const proxy = await startFaultProxy(backend.url);
    const device = Object.assign(await TestDevice.create(proxy.url, timeoutMs), { proxy });
    devices.push(device);
    if (account) await device.manager.signIn(account);
    return Object.assign(device, {
      account: account ?? (await signUpTestAccount(device.manager, backend.mailboxUrl)),
    });
  };

  return {
    getBackend: () => backend,
    addDevice,
    async addOwner() {
      const owner = await addDevice();
      const productionId = await createProduction(owner.store, {
        title: 'Spring Musical',
        venueNote: '',
        unit: 'm',
      });
      await owner.syncRows();
      return { owner, productionId };
    },
    async addCollaborator(owner, productionId, role = 'editor') {
      const device = await addDevice();
      const membershipId = await addMember(owner.session, device.manager, productionId, role);
      await device.syncRows();
      return Object.assign(device, { membershipId });
    },
  };
}
