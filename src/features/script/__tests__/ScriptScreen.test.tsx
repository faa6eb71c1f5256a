import { act, fireEvent, screen } from '@testing-library/react-native';
import { layOutScriptPages, openTestScript } from '../../../../dev/testing/openTestScript';
import { insertChart } from '../../../database/repositories/charts';
import { getRow } from '../../../database/visibleRows';

test('opens at the anchor, and mounts only the pages near it', async () => {
  const { app, productionId, addCue } = await openTestScript(200);
  const cue = await getRow(app.session.store, 'cue', productionId, await addCue(150, 'LQ 1'));

  await app.renderScreen('Script', { productionId, anchorId: cue!.anchorId! });
  await layOutScriptPages();

  expect(await screen.findByTestId('script-page-150')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^script-page-\d+$/).length).toBeLessThan(8);
});

test("opens the form of editCueId's cue", async () => {
  const { app, productionId, addCue } = await openTestScript(3);
  await app.renderScreen('Script', { productionId, editCueId: await addCue(2, 'LQ 7') });
  expect(await screen.findByDisplayValue('LQ 7')).toBeOnTheScreen();
});

test('refuses a number that another cue takes while the form is open', async () => {
  const { app, productionId, addCue } = await openTestScript(3);
  await app.renderScreen('Script', { productionId, editCueId: await addCue(2, 'LQ 7') });
  fireEvent.changeText(await screen.findByDisplayValue('LQ 7'), 'LQ 8');

  await act(() => addCue(3, 'LQ 8'));

  expect(await screen.findByText('LQ 8 is already on page 3.')).toBeOnTheScreen();
});

test('asks for the words of linkChartId', async () => {
  const { app, productionId } = await openTestScript(3);
  await app.renderScreen('Script', {
    productionId,
    linkChartId: await insertChart(app.session.store, productionId, 'end'),
  });
  expect(await screen.findByText('Tap the words that the chart belongs to')).toBeOnTheScreen();
});

test('starts placeCueIds on the page of the first cue', async () => {
  const { app, productionId, addCue } = await openTestScript(9);
  await app.renderScreen('Script', {
    productionId,
    placeCueIds: [await addCue(6, 'LQ 1'), await addCue(7, 'LQ 2')],
  });
  expect(await screen.findByText(/1 of 2/)).toBeOnTheScreen();
  expect(screen.getByText('Page 6 of 9')).toBeOnTheScreen();
});

test('marks a cue whose number is also used far away', async () => {
  const { app, productionId, addCue } = await openTestScript(100);
  await addCue(1, 'LQ 5');
  await addCue(100, 'LX 5');

  await app.renderScreen('Script', { productionId });
  await layOutScriptPages();

  expect(await screen.findByLabelText('Light cue LQ 5, Duplicate number')).toBeOnTheScreen();
});
