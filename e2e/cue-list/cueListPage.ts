import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Locator, Page } from '@playwright/test';
import type { PreviewDevice } from '../../dev/stack/PreviewDevice';
import { listRows } from '../../src/database/visibleRows';
import type { Cue } from '../../src/domain/entities';
import type { TestProduction } from '../support/fixtures';

/** Against the demo, it adds LQ 5, 9.5 and 14, relabels LQ 3 and lacks LQ 8. */
export const LIGHTING_UPDATE = readFileSync(join(__dirname, '../../dev/demo/lighting-update.csv'));

export const EOS_EXPORT = [
  'START_TARGETS',
  'TARGET_TYPE,TARGET_TYPE_AS_TEXT,TARGET_LIST_NUMBER,TARGET_ID,PART_NUMBER,LABEL,FOLLOW',
  '15,Cue_List,,1,,Show,',
  '15,Cue_List,,2,,Foyer,',
  '1,Cue,1,1,,Preset,',
  '1,Cue,2,1,,Doors open,F2',
  '1,Cue,2,1.5,,Chandelier,',
  'END_TARGETS',
].join('\r\n');

/** On the cue list: opens the import sheet, and picks a file with `content`. */
export async function pickCueList(device: PreviewDevice, content: string | Buffer): Promise<void> {
  await device.tapButton('Import a cue list');
  const file = { name: 'cues.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await device.pickFile(() => device.tapButton('Choose a CSV file'), file);
}

export function getCueRow(page: Page, text: string): Locator {
  return page.getByRole('button').filter({ hasText: text });
}

/** Syncs the owner's headless device, and returns its cues by `orderKey`. */
export async function readCues({ id, owner, store }: TestProduction): Promise<Cue[]> {
  await owner.sync();
  return (await listRows(store, 'cue', id)).sort((first, second) => first.orderKey - second.orderKey);
}
