import type { PreviewDevice } from '../../dev/stack/PreviewDevice';
import { findMember } from '../../dev/testing/testAccounts';
import { editVenueNote } from '../productions/conflict';
import type { TestProduction } from '../support/fixtures';

/** Returns the device of an editor who was removed while one of their changes was pending. */
export async function openRemovedDevice(production: TestProduction): Promise<PreviewDevice> {
  const { session } = production.owner;
  const editor = await production.addMember('editor');
  const device = await production.open(undefined, { account: editor });
  await device.setAirplaneMode(true);
  await editVenueNote(device, 'Rehearsal room 2');
  const member = await findMember(session, production.id, editor.login.email);
  await session.api.removeMember(production.id, member!.id);
  await device.setAirplaneMode(false);
  await device.page.getByText('No productions yet').waitFor();
  return device;
}
