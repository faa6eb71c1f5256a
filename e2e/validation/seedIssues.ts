import { insertChart } from '../../src/database/repositories/charts';
import { placeStandby } from '../../src/database/repositories/cues';
import { setPlacements } from '../../src/database/repositories/placements';
import { createPerformers } from '../../src/database/repositories/subjects';
import { seedScript } from '../script/scriptFixtures';
import type { TestProduction } from '../support/fixtures';

/** Seeds a duplicate, a cue out of order, a late standby, unplaced cues and a shared spot. */
export async function seedIssues(production: TestProduction): Promise<void> {
  const { id, store } = production;
  const script = await seedScript(production);
  const firstCueId = await script.addCue(2, 'Rain', 'LQ 1');
  await placeStandby(store, id, [firstCueId], script.getTarget(2, 'thermos'));
  await script.addCue(2, 'flickers', 'LQ 90');
  await script.addCue(3, 'strikes', 'LQ 2');
  await script.addCue(3, 'rattles', 'LQ 3');
  await script.addCue(4, 'twice', 'SQ 1', { type: 'sound' });
  await script.addCue(7, 'hums', 'SQ 1', { type: 'sound' });
  await script.addUnplacedCues(['LQ 20', 'LQ 21']);

  const performerIds = await createPerformers(store, id, [
    { name: 'Odile', label: 'OD', color: '#f87171' },
    { name: 'Ferris', label: 'FE', color: '#60a5fa' },
  ]);
  const position = {
    subjectType: 'performer',
    stagePresence: 'onstage',
    x: 1,
    y: 2,
    rotation: 0,
    facing: null,
  } as const;
  const chartId = await insertChart(store, id, 'end');
  await setPlacements(
    store,
    id,
    [chartId],
    performerIds.map((subjectId) => ({ ...position, subjectId })),
  );
  await insertChart(store, id, 'end');
}
