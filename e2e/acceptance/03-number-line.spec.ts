import { setNumberLine, updateStage } from '../../src/database/repositories/groundPlan';
import { getCanvas } from '../ground-plan/planCanvas';
import { expect, test } from '../support/fixtures';

test('a number line with 1 m spacing and label step 1 runs from −4 to 4 on an 8 m stage', async ({
  production,
}) => {
  await updateStage(production.store, production.id, { stageWidth: 8 });
  await setNumberLine(production.store, production.id, {
    zeroX: 0,
    spacing: 2,
    labelStep: 2,
    labelStyle: 'signed',
    visible: true,
  });
  const device = await production.open('Ground plan');

  await device.tapButton('Number line');
  await device.fillField('Spacing', '1 m');
  await device.tapButton('Decrease Label step');
  await device.tapButton('Save');

  await expect(getCanvas(device.page).getByText(/^−?\d+$/)).toHaveText([
    '−4',
    '−3',
    '−2',
    '−1',
    '0',
    '1',
    '2',
    '3',
    '4',
  ]);
});
