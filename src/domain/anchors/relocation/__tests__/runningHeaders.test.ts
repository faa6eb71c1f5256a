import { layOutWords } from '../../../../../dev/testing/FakePdfHost';
import { removeRunningHeaders } from '../runningHeaders';

async function getFirstPageText(pages: string[]): Promise<string> {
  const [words] = await removeRunningHeaders(pages.map(layOutWords), async () => {});
  return words!.map((word) => word.text).join(' ');
}

test('removes a header that differs only by its page number', async () => {
  const pages = ['Sail', 'Bell', 'Lamp'].map((word, index) => `The Lamp 1-2-${index + 8}\n${word}`);
  expect(await getFirstPageText(pages)).toBe('Sail');
});

test.each(['12', '12A', 'iv'])('removes the page number %s', async (label) => {
  expect(await getFirstPageText([`Sail\n${label}`])).toBe('Sail');
});

test('keeps a speaker who tops every page and also speaks further down', async () => {
  const pages = ['Sail', 'Bell', 'Lamp'].map((word) => `MARA\n${word}\nMARA\n${word}!\n${word}?`);
  expect(await getFirstPageText(pages)).toBe('MARA Sail MARA Sail! Sail?');
});
