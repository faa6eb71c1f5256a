import { checkScreen } from '../support/checkScreen';
import { test } from '../support/fixtures';

test('productions and home', async ({ demo }) => {
  const device = await demo.open();
  await device.waitUntilSynced();
  await checkScreen(device.page, 'home');
  await device.goBack();
  await checkScreen(device.page, 'productions');
});
