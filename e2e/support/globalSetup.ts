import { startPreviewStack } from '../../dev/stack/previewStack';

/** Starts one stack for all tests, and passes its addresses to the workers through the environment. */
export default async function startStack(): Promise<() => Promise<void>> {
  const { urls, stop } = await startPreviewStack();
  process.env.PREVIEW_STACK_URLS = JSON.stringify(urls);
  return stop;
}
