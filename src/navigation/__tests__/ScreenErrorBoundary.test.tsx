import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { openTestApp } from '../../../dev/testing/renderScreen';
import { createProduction } from '../../database/repositories/productions';
import { i18n } from '../../i18n';

const mockRenderCast = jest.fn();
jest.mock('../../features/cast/screens/CastScreen', () => ({ CastScreen: () => mockRenderCast() }));

const ERROR_TITLE = i18n.t('common.errorTitle');

async function openFailingScreen() {
  mockRenderCast.mockImplementation(() => {
    throw new Error('render failed');
  });
  const app = await openTestApp();
  const productionId = await createProduction(app.session.store, {
    title: 'Spring Musical',
    venueNote: '',
    unit: 'm',
  });
  await app.renderScreen('ProductionHome', { productionId });
  fireEvent.press(await screen.findByText('Cast & objects'));
  await screen.findByText(ERROR_TITLE);
}

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

test('Back leaves a screen that failed to render', async () => {
  await openFailingScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText('Ground plan')).toBeOnTheScreen();
  expect(screen.queryByText(ERROR_TITLE)).toBeNull();
});

test('retrying renders the screen again', async () => {
  await openFailingScreen();
  mockRenderCast.mockImplementation(() => <Text>Recovered</Text>);
  fireEvent.press(screen.getByRole('button', { name: i18n.t('common.retry') }));
  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
