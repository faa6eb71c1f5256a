import { hasErrorCode } from '../../src/api/ApiError';
import type { ApiSchemas } from '../../src/api/types';
import { applyUndoStep, ReadOnlyError } from '../../src/database/commitAction';
import { ENTITY_NAMES } from '../../src/database/entityTables';
import { createProduction, listProductions } from '../../src/database/repositories/productions';
import type { EntityName } from '../../src/domain/entities';
import type { TestBackend } from '../stack/testBackend';
import { CrashError } from '../testing/CrashableProcess';
import { dropResponse, startFaultProxy, type FaultProxy, type Interceptor } from '../testing/faultProxy';
import { SeededRandom } from '../testing/SeededRandom';
import { addMember, findMember, signUpTestAccount, type TestAccount } from '../testing/testAccounts';
import { TestDevice } from '../testing/TestDevice';
import { EditLog } from './EditLog';
import { RandomAction } from './RandomAction';
import { verifyConvergence } from './verifyConvergence';

const STEP_COUNT = 70;
const ACCOUNT_COUNT = 3;
/** The smallest page that the server sends. Each simulated stroke fills one. */
const PAGE_BYTES = 16 * 1024;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

interface Participant {
  device: TestDevice;
  proxy: FaultProxy;
  account: TestAccount;
  isOffline: boolean;
}

/** One random history of 3 to 5 devices. The first device, and the fourth, are the owner's. */
export class Simulation {
  private readonly random: SeededRandom;
  private readonly log = new EditLog();
  private readonly participants: Participant[] = [];
  private readonly productionIds: string[] = [];
  /** Most edits go to these, so that they collide. */
  private readonly contestedEntities: EntityName[];
  /** The owner's, without faults. It manages members, and pulls only at the end, for the server's state. */
  private observer!: TestDevice;

  constructor(
    private readonly backend: TestBackend,
    seed: number,
  ) {
    this.random = new SeededRandom(seed);
    this.contestedEntities = [this.random.pickItem(ENTITY_NAMES), this.random.pickItem(ENTITY_NAMES)];
  }

  /** Returns how each edit ended. Throws if one was lost, or if the devices do not converge. */
  async run(): Promise<string[]> {
    this.observer = await TestDevice.create(this.backend.url);
    try {
      await this.setUp();
      for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) await this.runStep();
      return await this.verifyOutcome();
    } finally {
      await this.observer.destroy();
      for (const { device, proxy } of this.participants) await Promise.all([device.destroy(), proxy.stop()]);
    }
  }

  private async setUp(): Promise<void> {
    const deviceCount = this.random.getInteger(3, 5);
    for (let index = 0; index < deviceCount; index++) {
      const proxy = await startFaultProxy(this.backend.url, ({ route }, { status, body }) => {
        if (route !== 'POST /sync/push' || status !== 200) return;
        this.log.recordPushResponse(JSON.parse(body.toString()) as ApiSchemas['PushResponse']);
      });
      const device = await TestDevice.create(proxy.url);
      const account =
        this.participants[index - ACCOUNT_COUNT]?.account ??
        (await signUpTestAccount(device.manager, this.backend.mailboxUrl));
      if (index >= ACCOUNT_COUNT) await device.manager.signIn(account);
      this.participants.push({ device, proxy, account, isOffline: false });
      this.changeClock(device);
    }
    const [owner, ...others] = this.participants as [Participant, ...Participant[]];
    await this.observer.manager.signIn(owner.account);
    const productionId = await this.addProduction();
    for (const entity of ['stroke' as const, ...this.contestedEntities])
      await this.editRow(owner.device, entity);
    await owner.device.syncRows();
    for (const { device } of others.slice(0, ACCOUNT_COUNT - 1)) {
      await addMember(this.observer.session, device.manager, productionId, 'editor');
    }
    for (const { device } of others) await device.syncRows();
  }

  private async runStep(): Promise<void> {
    const participant = this.random.pickItem(this.participants);
    const { device } = participant;
    const weightedSteps: [number, () => unknown][] = [
      [42, () => this.editRow(device)],
      [6, () => this.undoOrRedo(device)],
      [14, () => this.sync(participant, null)],
      [
        8,
        () =>
          this.sync(participant, (exchange) =>
            this.random.getBoolean(0.6) ? dropResponse(exchange) : exchange.forward(),
          ),
      ],
      [5, () => this.syncDuringOtherWork(participant)],
      [3, () => this.editBetweenRetries(participant)],
      [2, () => Promise.all(this.participants.map((each) => this.sync(each, null)))],
      [6, () => this.runWithCrash(device, 40, () => this.sync(participant, null))],
      [2, () => this.runWithCrash(device, 14, () => this.editRow(device))],
      [5, () => (participant.isOffline = !participant.isOffline)],
      [5, () => this.changeClock(device)],
      [4, () => this.changeMembership()],
      [1, () => this.addProduction()],
    ];
    await this.random.pickItem(
      weightedSteps.flatMap(([weight, step]) => Array<typeof step>(weight).fill(step)),
    )();
  }

  private changeClock(device: TestDevice): void {
    device.clockOffsetMs = this.random.pickItem([0, YEAR_MS, -YEAR_MS]);
  }

  private async addProduction(): Promise<string> {
    const { device } = this.participants[0]!;
    const productionId = await createProduction(device.store, {
      title: 'Simulated',
      venueNote: '',
      unit: 'm',
    });
    this.productionIds.push(productionId);
    await this.log.recordQueue(device);
    return productionId;
  }

  /** Does nothing if the device has no production, or has the role viewer in the one that it picks. */
  private async writeToProduction(
    device: TestDevice,
    write: (productionId: string) => Promise<void>,
  ): Promise<void> {
    const storedIds = (await listProductions(device.store)).map((production) => production.id);
    const [firstId, ...otherIds] = this.productionIds.filter((id) => storedIds.includes(id));
    if (!firstId) return;
    try {
      await write(this.random.getBoolean(0.8) ? firstId : this.random.pickItem([firstId, ...otherIds]));
    } catch (error) {
      if (!(error instanceof ReadOnlyError)) throw error;
    }
    await this.log.recordQueue(device);
  }

  private editRow(
    device: TestDevice,
    entity = this.random.pickItem(this.random.getBoolean(0.6) ? this.contestedEntities : ENTITY_NAMES),
  ): Promise<void> {
    return this.writeToProduction(device, async (productionId) => {
      const changes = await new RandomAction(device, productionId, this.random).buildChanges(entity);
      await device.commitChanges(productionId, ...changes);
    });
  }

  private undoOrRedo(device: TestDevice): Promise<void> {
    const direction = this.random.getBoolean(0.7) ? 'undo' : 'redo';
    return this.writeToProduction(device, (id) => applyUndoStep(device.store, id, 'charts', direction));
  }

  private async sync(participant: Participant, interceptor: Interceptor | null): Promise<void> {
    const { device, proxy, isOffline } = participant;
    proxy.setInterceptor(async (exchange) => {
      if (exchange.route === 'GET /sync') exchange.url.searchParams.set('maxBytes', String(PAGE_BYTES));
      if (isOffline) return null;
      return interceptor ? interceptor(exchange) : exchange.forward();
    });
    try {
      await device.syncRowsAndFiles();
    } catch (error) {
      const isInjected = (isOffline || interceptor) && hasErrorCode(error, 'no_response');
      if (!isInjected) throw error;
    } finally {
      // A failed transfer leaves the opposite one running.
      await device.session.syncEngine.stop();
      proxy.setInterceptor(null);
    }
    await this.log.recordWipes(device);
  }

  /** Holds back the first response while the user edits, or while another device edits and syncs. */
  private async syncDuringOtherWork(participant: Participant): Promise<void> {
    const other = this.random.pickItem(this.participants);
    let otherWork: Promise<void> | undefined;
    await this.sync(participant, async ({ forward }) => {
      const reply = await forward();
      otherWork ??= this.editRow(other.device).then(() =>
        other === participant ? undefined : this.sync(other, null),
      );
      await otherWork;
      return reply;
    });
    await otherWork;
  }

  /** A push loses its response, and another device edits the same entity before the retry. */
  private async editBetweenRetries(participant: Participant): Promise<void> {
    const other = this.random.pickItem(this.participants);
    const entity = this.random.pickItem<EntityName>(['production', ...this.contestedEntities]);
    this.changeClock(participant.device);
    await this.editRow(participant.device, entity);
    await this.sync(participant, dropResponse);
    await this.editRow(other.device, entity);
    await this.sync(other, null);
  }

  private async runWithCrash(
    device: TestDevice,
    maxCallCount: number,
    work: () => Promise<void>,
  ): Promise<void> {
    device.process.scheduleCrash(this.random.getInteger(0, maxCallCount));
    await work().catch((error: unknown) => {
      if (!(error instanceof CrashError)) throw error;
    });
    await device.restartApp();
    await this.log.recordWipes(device);
    await this.log.recordQueue(device);
  }

  private async changeMembership(): Promise<void> {
    const { device, account } = this.random.pickItem(this.participants.slice(1, ACCOUNT_COUNT));
    const { session } = this.observer;
    const productionId = this.productionIds[0]!;
    const member = await findMember(session, productionId, account.email);
    if (!member) await addMember(session, device.manager, productionId, 'editor');
    else if (this.random.getBoolean(0.4)) await session.api.removeMember(productionId, member.id);
    else
      await session.api.changeMemberRole(
        productionId,
        member.id,
        member.role === 'editor' ? 'viewer' : 'editor',
      );
  }

  private async verifyOutcome(): Promise<string[]> {
    for (const participant of this.participants) participant.isOffline = false;
    // The second round delivers what the first one pushed and uploaded.
    for (const participant of [...this.participants, ...this.participants])
      await this.sync(participant, null);
    await this.observer.syncRows();
    const devices = this.participants.map((participant) => participant.device);
    const endings: string[] = [];
    for (const productionId of this.productionIds) {
      const serverRows = await verifyConvergence(this.observer, devices, productionId);
      endings.push(...(await this.log.verifyEdits(productionId, serverRows)));
    }
    return endings;
  }
}
