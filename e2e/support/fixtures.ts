import { test as base, expect } from '@playwright/test';
import { createDemoProduction, DEMO_TITLE } from '../../dev/demo/createDemoProduction';
import { HeadlessAccount, type Login } from '../../dev/stack/HeadlessAccount';
import { PreviewDevice } from '../../dev/stack/PreviewDevice';
import type { PreviewStackUrls } from '../../dev/stack/previewStack';
import type { CollaboratorRole } from '../../src/api/types';
import type { LocalStore } from '../../src/database/LocalStore';
import { createProduction } from '../../src/database/repositories/productions';
import { createId } from '../../src/domain/ids';

type Viewport = { width: number; height: number };

export interface TestProduction {
  id: string;
  title: string;
  owner: HeadlessAccount;
  /** The owner's headless store: seed it before `open`, and read it after `owner.sync()`. */
  store: LocalStore;
  addMember(role: CollaboratorRole): Promise<HeadlessAccount>;
  /** Syncs the seeded data, and opens it on a new device: on Production home, or in `section`. */
  open(
    section?: string,
    options?: { account?: HeadlessAccount; viewport?: Viewport },
  ): Promise<PreviewDevice>;
}

interface Fixtures {
  urls: PreviewStackUrls;
  createAccount(displayName?: string): Promise<HeadlessAccount>;
  /** Opens the app on a new device, signed in to `account` if one is given. An uncaught exception fails the test. */
  openDevice(account?: HeadlessAccount, viewport?: Viewport): Promise<PreviewDevice>;
  /** "Spring Musical": empty, with a 10 × 8 m stage. */
  production: TestProduction;
  /** The demo production of `dev/demo`. */
  demo: TestProduction;
}

export function createLogin(displayName = 'Stage Manager'): Login {
  return { displayName, email: `user-${createId().slice(0, 8)}@example.com`, password: 'test-password' };
}

function createTestProduction(
  id: string,
  title: string,
  owner: HeadlessAccount,
  { createAccount, openDevice }: Pick<Fixtures, 'createAccount' | 'openDevice'>,
): TestProduction {
  return {
    id,
    title,
    owner,
    store: owner.store,
    async addMember(role) {
      const member = await createAccount(role === 'editor' ? 'Choreographer' : 'Deck Crew');
      await owner.addMember(id, member, role);
      return member;
    },
    async open(section, { account = owner, viewport } = {}) {
      await owner.sync();
      const device = await openDevice(account, viewport);
      await device.openProduction(title);
      await expect(device.page.getByTestId('sync-banner')).toContainText('Synced');
      if (section) await device.openSection(section);
      return device;
    },
  };
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern
  urls: ({}, provide) => provide(JSON.parse(process.env.PREVIEW_STACK_URLS!)),
  async createAccount({ urls }, provide) {
    const accounts: HeadlessAccount[] = [];
    await provide(async (displayName) => {
      const account = await HeadlessAccount.create(urls, createLogin(displayName));
      accounts.push(account);
      return account;
    });
    await Promise.all(accounts.map((account) => account.close()));
  },
  async openDevice({ browser, urls }, provide, testInfo) {
    const devices: PreviewDevice[] = [];
    await provide(async (account, viewport) => {
      const device = await PreviewDevice.open(browser, urls, viewport);
      devices.push(device);
      if (account) await device.signIn(account.login);
      return device;
    });
    for (const [index, device] of devices.entries()) {
      if (testInfo.status !== 'passed')
        await device.page.screenshot({ path: testInfo.outputPath(`device-${index}.png`) });
      await device.close();
    }
    expect(devices.flatMap((device) => device.pageErrors)).toEqual([]);
  },
  async production({ createAccount, openDevice }, provide) {
    const owner = await createAccount();
    const title = 'Spring Musical';
    const id = await createProduction(owner.store, { title, venueNote: 'School hall', unit: 'm' });
    await provide(createTestProduction(id, title, owner, { createAccount, openDevice }));
  },
  async demo({ createAccount, openDevice }, provide) {
    const owner = await createAccount();
    const id = await createDemoProduction(owner.session);
    await provide(createTestProduction(id, DEMO_TITLE, owner, { createAccount, openDevice }));
  },
});

export { expect };
