import { createTestScore } from '../../dev/testing/scoreFixtures';
import { expect, test } from '../support/fixtures';
import { ABOVE_KEYBOARD, expectSynced, getCell, getMoveField, openScore, typeAtCell } from './scorePage';

const EIGHT = ['Step', 'Touch', 'Step', 'Touch', 'Kick', 'Ball change', 'Turn', 'Pose'];
const STORED_EIGHT = EIGHT.map((text, index) => `${index + 1}-${index + 1} ${text}`);

test('one eight is typed once for 40 dancers', async ({ production }) => {
  const score = await createTestScore(production.store, production.id, { performerCount: 40 });
  const device = await openScore(production);
  const { page } = device;
  await getCell(page, 'Dancer 1', 1, 1).tap();
  await device.tapButton(/Choose who dances this/);
  await page.getByRole('checkbox', { name: 'Everyone' }).tap();
  await device.tapButton('Select 40 performers');
  await getMoveField(page).pressSequentially(`${EIGHT.join('\n')}\n`);

  await expectSynced(
    production,
    () => Promise.all(score.performerIds.map(score.listMoves)),
    Array(40).fill(STORED_EIGHT),
  );
});

test('a written eight is applied to everyone and undone in one step', async ({ production }) => {
  const score = await createTestScore(production.store, production.id, { performerCount: 40 });
  const [firstDancer, lastDancer] = [score.performerIds[0]!, score.performerIds[39]!];
  for (const [index, text] of EIGHT.entries())
    await score.writeMove([firstDancer], index + 1, index + 1, text);
  const device = await openScore(production);
  await device.tapButton('Select this bar for Dancer 1');
  await device.tapButton('Apply to');
  await device.page.getByRole('checkbox', { name: 'Everyone' }).tap();
  await device.tapButton('Apply to 39 performers');
  await expectSynced(production, () => score.listMoves(lastDancer), STORED_EIGHT);

  await device.tapButton('Undo');
  await expectSynced(production, () => Promise.all([firstDancer, lastDancer].map(score.listMoves)), [
    STORED_EIGHT,
    [],
  ]);
});

test('typing keeps the field focused and the cell in view above the keyboard', async ({ production }) => {
  await createTestScore(production.store, production.id, { performerCount: 12 });
  const { page } = await openScore(production);
  await getCell(page, 'Dancer 9', 1, 1).tap();
  await page.setViewportSize(ABOVE_KEYBOARD);
  await page.keyboard.type(`${EIGHT.join('\n')}\nHop\n`);

  await expect(getMoveField(page)).toBeFocused();
  await expect(getCell(page, 'Dancer 9', 2, 2)).toBeInViewport({ ratio: 0.95 });
  await expect(getCell(page, 'Dancer 9', 2, 1)).toHaveAccessibleName(/Hop/);
});

test('a move is lengthened over several counts', async ({ production }) => {
  const score = await createTestScore(production.store, production.id);
  await score.writeMove(score.performerIds, 1, 1, 'Walk');
  const device = await openScore(production);
  await expect(getCell(device.page, 'Dancer 1', 1, 1)).toHaveAccessibleName(/Walk/);
  await getCell(device.page, 'Dancer 1', 1, 1).tap();
  await device.tapButton('Increase move length');
  await device.tapButton('Increase move length');
  await expectSynced(production, () => score.listMoves(score.performerIds[0]!), ['1-3 Walk']);
});

test('a recent move is written with one tap', async ({ production }) => {
  await createTestScore(production.store, production.id);
  const device = await openScore(production);
  await typeAtCell(getCell(device.page, 'Dancer 1', 1, 1), 'Chassé\n');
  await device.tapButton('Bar 3');
  await getCell(device.page, 'Dancer 2', 3, 1).tap();
  await device.tapButton('Chassé');
  await expect(getCell(device.page, 'Dancer 2', 3, 1)).toHaveAccessibleName(/Chassé/);
});

test('a lyric is saved when the screen is left', async ({ production }) => {
  const score = await createTestScore(production.store, production.id);
  const device = await openScore(production);
  await typeAtCell(getCell(device.page, 'Lyrics', 1, 2), 'Light the lamp');
  await device.goBack();
  await expectSynced(production, () => score.listMoves('lyrics'), ['2-2 Light the lamp']);
});

test('text over 200 characters is stopped at the field', async ({ production }) => {
  await createTestScore(production.store, production.id);
  const { page } = await openScore(production);
  await getCell(page, 'Dancer 1', 1, 1).tap();
  await getMoveField(page).fill('a'.repeat(199));
  await page.keyboard.type('bc');
  await expect(getMoveField(page)).toHaveValue(`${'a'.repeat(199)}b`);
});

test('a range is copied and pasted into another bar', async ({ production }) => {
  const score = await createTestScore(production.store, production.id);
  const [first, second] = score.performerIds as [string, string];
  await score.writeMove([first], 1, 2, 'Sway');
  await score.writeMove([second], 3, 3, 'Clap');
  const device = await openScore(production);
  await getCell(device.page, 'Dancer 1', 1, 1).click({ delay: 700 });
  await getCell(device.page, 'Dancer 2', 1, 3).tap();
  await device.tapButton('Copy');
  await device.tapButton('Bar 2');
  await getCell(device.page, 'Dancer 1', 2, 1).tap();
  await device.tapButton('Paste');

  await expectSynced(production, () => Promise.all([first, second].map(score.listMoves)), [
    ['1-2 Sway', '9-10 Sway'],
    ['3-3 Clap', '11-11 Clap'],
  ]);
});

test('a bar is cleared for everyone', async ({ production }) => {
  const score = await createTestScore(production.store, production.id);
  await score.writeMove(score.performerIds, 5, 12, 'Hold');
  const device = await openScore(production);
  await device.tapButton('Options for bar 1');
  await device.tapButton('Select this bar for everyone');
  await device.tapButton('Clear');
  await expectSynced(
    production,
    () => Promise.all(score.performerIds.map(score.listMoves)),
    Array(3).fill(['9-12 Hold']),
  );
});
