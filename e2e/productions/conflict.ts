import type { PreviewDevice } from '../../dev/stack/PreviewDevice';
import { updateProduction } from '../../src/database/repositories/productions';
import type { TestProduction } from '../support/fixtures';

/** On Production home, while `device` is offline with nothing pending. */
export async function editVenueNote(device: PreviewDevice, venueNote: string): Promise<void> {
  await device.tapButton('More');
  await device.tapButton('Edit details');
  await device.fillField('Venue note', venueNote);
  await device.tapButton('Save');
  await device.page.getByTestId('sync-banner').getByText('Pending 1 change').waitFor();
}

/** Edits the venue note offline on `device`, then on another device, and reconnects. */
export async function createConflict(
  production: TestProduction,
  device: PreviewDevice,
  supersededText: string,
): Promise<void> {
  await device.setAirplaneMode(true);
  await editVenueNote(device, supersededText);
  await updateProduction(production.store, production.id, { venueNote: 'Town hall' });
  await production.owner.sync();
  await device.setAirplaneMode(false);
  await device.page.getByTestId('sync-banner').getByText('Conflict').waitFor();
}
