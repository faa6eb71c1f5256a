import { act, screen } from '@testing-library/react-native';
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
