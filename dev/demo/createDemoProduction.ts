import { commitAction } from '../../src/database/commitAction';
import { createProduction } from '../../src/database/repositories/productions';
import type { Session } from '../../src/sync/Session';
import { importFileBytes } from '../testing/importFileBytes';
import { buildDemoChanges } from './buildDemoChanges';
import { typesetDemoScript } from './demoScript';

export const DEMO_TITLE = 'The Last Tram';

/** Creates the demo production on the session's device, and returns its id. */
export async function createDemoProduction(session: Session): Promise<string> {
  const productionId = await createProduction(session.store, {
    title: DEMO_TITLE,
    venueNote: 'Main stage',
    unit: 'm',
  });
  const script = await typesetDemoScript();
  const fileKey = await importFileBytes(session, productionId, script.bytes);
  await commitAction(session.store, {
    productionId,
    changes: buildDemoChanges(productionId, script, fileKey),
  });
  return productionId;
}
