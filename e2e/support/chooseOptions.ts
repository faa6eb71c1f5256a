import type { PreviewDevice } from '../../dev/stack/PreviewDevice';

/** Taps the radio buttons with these labels, in order. */
export async function chooseOptions({ page }: PreviewDevice, ...labels: string[]): Promise<void> {
  for (const name of labels) {
    const radio = page.getByRole('radio', { name, exact: true });
    await radio.tap();
    await radio.and(page.locator('[aria-checked=true]')).waitFor();
  }
}
