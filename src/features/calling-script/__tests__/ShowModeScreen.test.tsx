import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { layOutScriptPages, openTestScript } from '../../../../dev/testing/openTestScript';
import { dismissToast, showToast } from '../../../shared/utils/toasts';

jest.mock('expo-keep-awake');

afterEach(() => act(dismissToast));

async function renderShowMode() {
  const { app, productionId, addCue } = await openTestScript(3);
  await addCue(2, 'LQ 1');
  await app.renderScreen('ShowMode', { productionId });
  await layOutScriptPages();
  await screen.findByTestId('script-page-image-2');
}

test('keeps the screen awake', async () => {
  await renderShowMode();
  expect(useKeepAwake).toHaveBeenCalled();
});

test('holds back a toast', async () => {
  await renderShowMode();
  act(() => showToast({ message: 'A change was not saved' }));
  expect(screen.queryByText('A change was not saved')).toBeNull();
});

test('shows an auto-follow that comes before the first call', async () => {
  const { app, productionId, addCue } = await openTestScript(3);
  await addCue(1, 'LQ 0.5', { isAutoFollow: true });
  await addCue(2, 'LQ 1');

  await app.renderScreen('ShowMode', { productionId });

  expect(await screen.findByText('LQ 0.5')).toBeOnTheScreen();
});

test('calls every cue of a show that is longer than one read', async () => {
  const { app, productionId, addCue } = await openTestScript(30);
  for (let page = 1; page <= 30; page++) await addCue(page, `LQ ${page}`);
  await app.renderScreen('ShowMode', { productionId });

  for (let position = 1; position <= 30; position++) {
    await screen.findByText(`Cue ${position} of 30`);
    fireEvent.press(screen.getByText('Next cue'));
  }

  expect(await screen.findByText('End of show')).toBeOnTheScreen();
});
