import { screen } from '@testing-library/react-native';
import { openTestApp } from '../../../dev/testing/renderScreen';
import { createProduction } from '../../database/repositories/productions';

test('ProductionHome renders', async () => {
  const app = await openTestApp();
  const productionId = await createProduction(app.session.store, {
    title: 'Spring Musical',
    venueNote: '',
    unit: 'm',
  });
  await app.renderScreen('ProductionHome', { productionId });
  expect(await screen.findByText('Add your cast')).toBeOnTheScreen();
});
test('Tabs renders', async () => {
  const app = await openTestApp();
  await createProduction(app.session.store, { title: 'Spring Musical', venueNote: '', unit: 'm' });
  await app.renderScreen('Tabs', undefined);
  expect(await screen.findByText('Owner')).toBeOnTheScreen();
});
