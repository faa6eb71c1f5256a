import { openTestProduction } from '../../../dev/testing/openTestProduction';

test('a chain of reads that starts during a step ends before the next step', async () => {
  const { store } = await openTestProduction();
  let finishedReadCount = 0;
  async function readInSequence(): Promise<void> {
    for (; finishedReadCount < 3; finishedReadCount++) {
      await store.query('SELECT 1', []);
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
    }
  }

  await store.runYieldingToReads(() => store.runTransaction(async () => void readInSequence()));

  expect(finishedReadCount).toBe(3);
});
