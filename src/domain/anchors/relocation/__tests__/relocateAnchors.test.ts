import { layOutWords } from '../../../../../dev/testing/FakePdfHost';
import type { AnchorLocation } from '../../anchorLocations';
import { buildSearchIndex, findPhrase } from '../../scriptSearch';
import { relocateAnchors } from '../relocateAnchors';
import { createCheckpoint } from '../../../timeSlices';

const LAMP = 'TOBIAS\nNobody has lit that lamp since the winter the ferry stopped.';
const ROCKS = 'MARA\nThen nobody has seen the rocks. Hand me the matches, quickly.';
const MAYOR = 'MAYOR\nCome down from there this instant! That is municipal property!';
const BELL = 'MARA\nRing the bell, Tobias. Ring it until somebody out there answers.';
const YES = 'TOBIAS\nYes.';

function findAnchor(pages: string[], phrase: string, occurrenceIndex = 0): AnchorLocation {
  const index = buildSearchIndex(pages.map(layOutWords));
  const { page, rect, quoteText } = findPhrase(index, phrase, Infinity)[occurrenceIndex]!;
  return { anchorId: 'anchor', page, rect, quoteText, needsReview: false };
}

async function relocateAnchor(location: AnchorLocation, oldPages: string[], newPages: string[]) {
  const input = {
    locations: [location],
    oldPages: oldPages.map(layOutWords),
    newPages: newPages.map(layOutWords),
  };
  return (await relocateAnchors(input, async () => {}))[0] ?? null;
}

describe('an anchor whose words are found', () => {
  test.each([
    ['an inserted page', [LAMP, MAYOR, ROCKS, BELL]],
    ['a moved page', [LAMP, BELL, ROCKS]],
    ['joined pages', [`${LAMP}\n${ROCKS}\n${BELL}`]],
    ['a change of case and punctuation', [LAMP, ROCKS.toUpperCase().replace(',', '!'), BELL]],
  ])('follows them across %s', async (_name, newPages) => {
    const oldPages = [LAMP, ROCKS, BELL];
    expect(await relocateAnchor(findAnchor(oldPages, 'the matches'), oldPages, newPages)).toEqual(
      findAnchor(newPages, 'the matches'),
    );
  });

  test('follows the right one of two equal lines', async () => {
    const oldPages = [[LAMP, YES, ROCKS, YES, BELL].join('\n')];
    const newPages = [[MAYOR, YES].join('\n'), ...oldPages];
    expect(await relocateAnchor(findAnchor(oldPages, 'Yes', 1), oldPages, newPages)).toEqual(
      findAnchor(newPages, 'Yes', 2),
    );
  });

  test('covers both parts of a word that is now hyphenated', async () => {
    const newPages = [MAYOR.replace('municipal', 'muni-\ncipal')];
    expect(await relocateAnchor(findAnchor([MAYOR], 'municipal'), [MAYOR], newPages)).toMatchObject({
      quoteText: 'muni- cipal',
      needsReview: false,
    });
  });

  test('keeps its whole quote when a page break and a page number split it', async () => {
    const newPages = ['TOBIAS\nNobody has lit that lamp\n1', 'since the winter the ferry stopped.\n2'];
    expect(await relocateAnchor(findAnchor([LAMP], 'lamp since'), [LAMP], newPages)).toEqual({
      ...findAnchor(newPages, 'lamp'),
      quoteText: 'lamp since',
    });
  });

  test('keeps a review mark that it already had', async () => {
    const location = { ...findAnchor([LAMP], 'ferry'), needsReview: true };
    expect(await relocateAnchor(location, [LAMP], [MAYOR, LAMP])).toMatchObject({
      page: 2,
      needsReview: true,
    });
  });
});

describe('an anchor that needs review', () => {
  test('stays with the rest of its page when its words change, and keeps its quote', async () => {
    const oldPages = [`${LAMP}\n${ROCKS}`];
    const newPages = [MAYOR, `${LAMP}\n${ROCKS.replace('matches', 'lantern')}`];
    expect(await relocateAnchor(findAnchor(oldPages, 'matches'), oldPages, newPages)).toEqual({
      ...findAnchor(newPages, 'lantern'),
      quoteText: 'matches,',
      needsReview: true,
    });
  });

  test.each([0, 1])(
    'is marked when a cut leaves one of two equal lines (copy %i)',
    async (occurrenceIndex) => {
      const oldPages = [[LAMP, YES, ROCKS, YES, BELL].join('\n')];
      const newPages = [[LAMP, YES, BELL].join('\n')];
      expect(
        await relocateAnchor(findAnchor(oldPages, 'Yes', occurrenceIndex), oldPages, newPages),
      ).toMatchObject({
        needsReview: true,
      });
    },
  );

  test('stays on its page number when the new draft has no text', async () => {
    const location = findAnchor([LAMP, ROCKS], 'rocks');
    expect(await relocateAnchor(location, [LAMP, ROCKS], ['', ''])).toEqual({
      ...location,
      needsReview: true,
    });
  });

  test('stays on its page number when the old draft has no text', async () => {
    const location: AnchorLocation = {
      anchorId: 'anchor',
      page: 2,
      rect: [0.1, 0.1, 0.2, 0.1],
      quoteText: '',
      needsReview: false,
    };
    expect(await relocateAnchor(location, ['', ''], [LAMP, ROCKS])).toEqual({
      ...location,
      needsReview: true,
    });
  });
});

test('orphans an anchor whose words and page are both gone', async () => {
  expect(await relocateAnchor(findAnchor([LAMP, BELL], 'bell'), [LAMP, BELL], [LAMP])).toBeNull();
});

test('moves an anchor in the margin with the line beside it', async () => {
  const top = findAnchor([LAMP], 'Nobody').rect[1];
  const location: AnchorLocation = {
    anchorId: 'anchor',
    page: 1,
    rect: [0.02, top, 0.07, 0.015],
    quoteText: '',
    needsReview: false,
  };
  const newPages = [ROCKS, `${MAYOR}\n${LAMP}`];
  const rect = [
    expect.closeTo(0.02),
    expect.closeTo(findAnchor(newPages, 'Nobody has lit').rect[1], 4),
    0.07,
    0.015,
  ];
  expect(await relocateAnchor(location, [LAMP], newPages)).toEqual({ ...location, page: 2, rect });
});

test('rejects once it is aborted', async () => {
  const pages = [layOutWords(LAMP)];
  const checkpoint = createCheckpoint({ aborted: true });
  await expect(
    relocateAnchors({ locations: [], oldPages: pages, newPages: pages }, checkpoint),
  ).rejects.toThrow('aborted');
});

test('shows an anchor that now runs on to the next column by its first part', async () => {
  const [leftColumn, rightColumn] = [
    `${'\n'.repeat(30)}TOBIAS\nNobody has lit that lamp`,
    `${' '.repeat(33)}since the winter the ferry stopped.`,
  ];
  const newPages = [[...layOutWords(leftColumn), ...layOutWords(rightColumn)]];
  const input = { locations: [findAnchor([LAMP], 'lamp since')], oldPages: [layOutWords(LAMP)], newPages };
  expect(await relocateAnchors(input, async () => {})).toEqual([
    { ...findAnchor([leftColumn], 'lamp'), quoteText: 'lamp since' },
  ]);
});
