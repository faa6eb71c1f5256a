import type { Logger } from 'pino';
import type { Settings } from '../config/config.js';
import type { Database, Repositories } from '../database/types.js';
import type { Mailer } from '../mail/mailer.js';
import type { ChangeEvent, MembershipEvent } from '../schemas/socketEvents.js';
import type { FileStorage } from '../storage/fileStorage.js';

export type RealtimeEvent =
  | { type: 'change'; payload: ChangeEvent }
  | { type: 'membership'; userId: string; payload: MembershipEvent }
  | { type: 'sessionRevoked'; sessionId: string };

export interface ServiceContext {
  settings: Settings;
  database: Database;
  fileStorage: FileStorage;
  mailer: Mailer;
  logger: Logger;
  publishEvent(event: RealtimeEvent): void;
}

export interface Transaction extends Repositories {
  /** Published after the commit, and dropped on a rollback. */
  events: RealtimeEvent[];
  /** Productions whose stored files are removed after the commit. */
  deletedProductionIds: string[];
}

export async function runTransaction<Result>(
  context: ServiceContext,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const events: RealtimeEvent[] = [];
  const deletedProductionIds: string[] = [];
  const result = await context.database.runInTransaction((repositories) =>
    work({ ...repositories, events, deletedProductionIds }),
  );
  for (const event of events) context.publishEvent(event);
  for (const productionId of deletedProductionIds) {
    await context.fileStorage.deleteByProduction(productionId).catch((error: unknown) => {
      context.logger.error({ err: error, productionId }, 'File removal failed; maintenance will retry it');
    });
  }
  return result;
}
