import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openTestApp } from '../../../../dev/testing/renderScreen';
import type { Adapters } from '../../../adapters/types';
import { insertChart } from '../../../database/repositories/charts';
import { setPlacements } from '../../../database/repositories/placements';
import { createProduction } from '../../../database/repositories/productions';
import { createPerformers } from '../../../database/repositories/subjects';
import { getRow, listRows } from '../../../database/visibleRows';

const PERMISSION_ERROR = Object.assign(new Error('permission denied'), {
  code: 'ERR_USER_REJECTED_PERMISSIONS',
});
const DENYING_ADAPTERS = { imagePicker: { pickImage: () => Promise.reject(PERMISSION_ERROR) } };

/** Opens the plan of a 10 × 8 m stage that has one performer near its upstage left corner. */
async function renderGroundPlan(adapters: Partial<Adapters> = {}) {
  const app = await openTestApp(adapters);
  const { store } = app.session;
  const productionId = await createProduction(store, { title: 'Spring Musical', venueNote: '', unit: 'm' });
  const [subjectId = ''] = await createPerformers(store, productionId, [
    { name: 'Mara', label: 'MA', color: '#f87171' },
  ]);
  const chartId = await insertChart(store, productionId, 'end');
  await setPlacements(
    store,
    productionId,
    [chartId],
    [
      {
        subjectId,
        subjectType: 'performer',
        x: 4.321,
        y: 7.654,
        stagePresence: 'onstage',
        rotation: 0,
        facing: null,
      },
    ],
  );
  await app.renderScreen('GroundPlan', { productionId });
  fireEvent(await screen.findByTestId('measuredArea'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 360 } },
  });
  return { store, productionId };
}

async function pressControl(role: 'button' | 'radio', name: string): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

test('switching to feet changes no stored length', async () => {
  const { store, productionId } = await renderGroundPlan();

  await pressControl('button', 'Stage size');
  await pressControl('radio', 'Feet');
  await pressControl('button', 'Save');
  await screen.findByText('32′ 9¾″ × 26′ 3″');

  expect(await getRow(store, 'production', productionId, productionId)).toMatchObject({
    stageWidth: 10,
    stageDepth: 8,
  });
  expect(await listRows(store, 'placement', productionId)).toMatchObject([{ x: 4.321, y: 7.654 }]);
});

test('shrinking the stage keeps a position that is then outside it', async () => {
  const { store, productionId } = await renderGroundPlan();

  await pressControl('button', 'Stage size');
  fireEvent.changeText(screen.getByLabelText('Width'), '6');
  await pressControl('button', 'Save');
  await screen.findByText('6 × 8 m');

  expect(await listRows(store, 'placement', productionId)).toMatchObject([{ x: 4.321 }]);
});

test('a width outside the limits is refused with the limits', async () => {
  await renderGroundPlan();

  await pressControl('button', 'Stage size');
  fireEvent.changeText(screen.getByLabelText('Width'), '201');
  await pressControl('button', 'Save');

  expect(await screen.findByText('Enter from 1 m to 200 m.')).toBeOnTheScreen();
});

test('a denied permission links to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderGroundPlan(DENYING_ADAPTERS);

  await pressControl('button', 'Choose photo');
  await pressControl('button', 'Open Settings');

  expect(openSettings).toHaveBeenCalled();
});

test('drawing remains available after a denied permission', async () => {
  await renderGroundPlan(DENYING_ADAPTERS);
  await pressControl('button', 'Choose photo');
  await screen.findByText(/not allowed to open your photos/);

  await pressControl('radio', 'Line');
  await pressControl('button', 'Add at centre stage');

  expect(await screen.findByText('Line · 2 m')).toBeOnTheScreen();
});
