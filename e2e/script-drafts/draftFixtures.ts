import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { typesetScript, type TypesetScript } from '../../dev/demo/typesetScript';
import type { PreviewDevice } from '../../dev/stack/PreviewDevice';
import { importFileBytes } from '../../dev/testing/importFileBytes';
import { createNote } from '../../src/database/repositories/notes';
import { readScriptAnnotations } from '../../src/database/repositories/scriptAnnotations';
import { addScriptFile, listDrafts } from '../../src/database/repositories/scriptFiles';
import type { ScriptAnnotations } from '../../src/domain/cues/scriptAnnotations';
import { seedScript, type SeededScript } from '../script/scriptFixtures';
import { expect, type TestProduction } from '../support/fixtures';

export const REWRITE_NAME = 'The Last Tram, rehearsal draft with the new opening and cuts (3 March).pdf';

/** The demo's script with a new second page, one reworded line, and its last two pages cut. */
export function typesetRewrite(): Promise<TypesetScript> {
  const source = readFileSync(join(__dirname, '../../dev/demo/script.txt'), 'utf8');
  const [titlePage, ...pages] = source.replace('a moustache', 'a pirate').split(/\r?\n---\r?\n/);
  const prologue = '# PROLOGUE\nPIM: This is the story of the night that our city lost its rails.';
  return typesetScript([titlePage, prologue, ...pages.slice(0, -2)].join('\n---\n'));
}

/** In the rewrite, LQ 1 and the note keep their words, SQ 2's are reworded, and LQ 3's page is gone. */
export async function seedCuedScript(production: TestProduction): Promise<SeededScript> {
  const script = await seedScript(production);
  await script.addCue(2, 'thermos', 'LQ 1', { text: 'Street lamp builds' });
  await script.addCue(2, 'moustache', 'SQ 2', { type: 'sound', text: 'Distant thunder' });
  await script.addCue(script.pageCount, 'once', 'LQ 3', { text: 'Blackout' });
  await createNote(production.store, production.id, script.getTarget(3, 'clipboard'), {
    text: 'MQ leans DS',
    authorId: null,
  });
  return script;
}

/** Adds the rewrite on the owner's headless device, with no anchor in it. */
export async function seedRewrite({ id, owner, store }: TestProduction): Promise<void> {
  const { bytes, pageCount } = await typesetRewrite();
  const fileKey = await importFileBytes(owner.session, id, bytes);
  await addScriptFile(store, id, { fileKey, fileName: REWRITE_NAME, pageCount, pageLabels: null });
}

export async function openDrafts(
  production: TestProduction,
  options?: Parameters<TestProduction['open']>[1],
): Promise<PreviewDevice> {
  const device = await production.open(undefined, options);
  await device.waitUntilSynced();
  await device.openSection('Script');
  await device.tapButton('More');
  await device.tapButton(/^Drafts/);
  return device;
}

export function pickReplacement(device: PreviewDevice, bytes: Uint8Array): Promise<void> {
  const file = { name: REWRITE_NAME, mimeType: 'application/pdf', buffer: Buffer.from(bytes) };
  return device.pickFile(() => device.tapButton('Replace script'), file);
}

/** Replaces the cued script through the app, and ends on the review list. */
export async function replaceCuedScript(
  production: TestProduction,
): Promise<{ device: PreviewDevice; rewrite: TypesetScript }> {
  await seedCuedScript(production);
  const rewrite = await typesetRewrite();
  const device = await openDrafts(production);
  await pickReplacement(device, rewrite.bytes);
  await device.tapButton('Use new draft');
  await expect(device.page.getByRole('heading', { name: 'Review changes' })).toBeVisible();
  return { device, rewrite };
}

/** Syncs the owner's headless device, and reads the current draft. */
export async function readCurrentAnnotations({
  id,
  owner,
  store,
}: TestProduction): Promise<ScriptAnnotations> {
  await owner.sync();
  const [currentDraft] = await listDrafts(store, id);
  return readScriptAnnotations(store, id, currentDraft!.scriptFile.id);
}

export async function readDraftNames({ id, owner, store }: TestProduction): Promise<string[]> {
  await owner.sync();
  return (await listDrafts(store, id)).map((draft) => draft.scriptFile.fileName);
}
