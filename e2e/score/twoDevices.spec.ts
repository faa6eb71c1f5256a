import { createTestScore } from '../../dev/testing/scoreFixtures';
import { expect, test } from '../support/fixtures';
import { expectSynced, getCell, openScore, typeAtCell } from './scorePage';

test('text written offline stays in its bar when another device inserts an earlier one', async ({
  production,
}) => {
  const score = await createTestScore(production.store, production.id);
  const onlineDevice = await openScore(production);
  const offlineDevice = await openScore(production, { account: await production.addMember('editor') });
  await offlineDevice.setAirplaneMode(true);

  await onlineDevice.tapButton('Options for bar 1');
  await onlineDevice.tapButton('Insert a bar after');
  await expectSynced(production, async () => (await score.listBars()).length, 5);
  await offlineDevice.tapButton('Bar 3');
  await typeAtCell(getCell(offlineDevice.page, 'Dancer 1', 3, 2), 'Leap\n');
  await offlineDevice.setAirplaneMode(false);

  await expect(getCell(offlineDevice.page, 'Dancer 1', 4, 2)).toHaveAccessibleName(/Leap/);
  await onlineDevice.tapButton('Bar 4');
  await expect(getCell(onlineDevice.page, 'Dancer 1', 4, 2)).toHaveAccessibleName(/Leap/);
});

test('two offline devices that fill the same cell both end with the later text', async ({ production }) => {
  await createTestScore(production.store, production.id);
  const firstDevice = await openScore(production);
  const secondDevice = await openScore(production, { account: await production.addMember('editor') });
  for (const [device, text] of [
    [firstDevice, 'Kick'],
    [secondDevice, 'Turn'],
  ] as const) {
    await device.setAirplaneMode(true);
    await typeAtCell(getCell(device.page, 'Dancer 1', 1, 1), `${text}\n`);
    await expect(getCell(device.page, 'Dancer 1', 1, 1)).toHaveAccessibleName(new RegExp(text));
  }

  await secondDevice.setAirplaneMode(false);
  await firstDevice.setAirplaneMode(false);

  for (const { page } of [firstDevice, secondDevice]) {
    await expect(getCell(page, 'Dancer 1', 1, 1)).toHaveAccessibleName('Dancer 1, Bar 1, count 1: Turn');
  }
});
