import type { Locator } from '@playwright/test';
import { createPerformers } from '../../src/database/repositories/subjects';
import { buildNewPerformers } from '../../src/domain/cast/castList';
import { createLogin, expect, test } from '../support/fixtures';

/** About what a keyboard leaves of a small phone. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 360, height: 300 };

async function expectAbove(upper: Locator, lower: Locator) {
  const upperBox = (await upper.boundingBox())!;
  const lowerBox = (await lower.boundingBox())!;
  expect(upperBox.y + upperBox.height).toBeLessThanOrEqual(lowerBox.y);
}

test('a toast stands above the pinned button', async ({ production }) => {
  await createPerformers(production.store, production.id, buildNewPerformers(['Mara'], []));
  const device = await production.open('Cast & objects');
  const { page } = device;

  await device.tapButton(/^Mara/);
  await device.tapButton('Delete');
  await expect(page.getByRole('dialog')).toBeHidden();

  await expectAbove(page.getByRole('status'), page.getByRole('button', { name: 'Add performer' }));
});

test('a toast stands above an open sheet', async ({ openDevice }) => {
  const device = await openDevice();
  const sheet = device.page.getByRole('dialog');
  await device.signUp(createLogin());

  await device.tapButton('Enter code');
  await device.setAirplaneMode(true);
  await device.tapButton('Send a new code');

  await expectAbove(sheet.getByRole('status'), sheet.getByRole('button', { name: 'Cancel' }));
});

test('the focused field stays in view when its sheet shrinks', async ({ production }) => {
  const device = await production.open();
  const field = device.page.getByRole('textbox', { name: 'Venue note' });
  await device.tapButton('More');
  await device.tapButton('Edit details');
  await field.tap();

  await device.page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(field).toBeInViewport({ ratio: 1 });
});
