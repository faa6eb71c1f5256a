import type { SeededRandom } from '../../../../../dev/testing/SeededRandom';
import type { PageWord } from '../../../pdfPages';

/** A word keeps its object identity from draft to draft, which is the known answer. */
export interface PlayWord {
  text: string;
}

export interface Speech {
  speaker: PlayWord;
  words: PlayWord[];
}

export interface Layout {
  charactersPerLine: number;
  linesPerPage: number;
  header: string;
}

export interface TypesetPlay {
  pages: PageWord[][];
  /** A word that is hyphenated across two lines has two parts. */
  parts: Map<PlayWord, { page: number; word: PageWord }[]>;
}

const SPEAKERS = ['MARA', 'TOBIAS', 'MAYOR', 'INES', 'FERRYMAN', 'CHORUS'];
const SHORT_LINES = ['Yes.', 'Yes.', 'No.', 'Yes, sir.', 'What?', 'I know.', 'Thank you.', '(Pause.)'];
const STOCK_OPENINGS = ['I don’t know what you', 'I think that it is', 'Do you mean to say', 'Well,', 'Oh,'];
const SYLLABLES = [
  'ba',
  'do',
  'fen',
  'gi',
  'hal',
  'ko',
  'lu',
  'mer',
  'ni',
  'os',
  'pra',
  'ru',
  'sel',
  'ti',
  'vo',
];
const VOCABULARY_SIZE = 4000;

export function createSpeech(speaker: string, text: string): Speech {
  return { speaker: { text: speaker }, words: text.split(/\s+/).map((word) => ({ text: word })) };
}

/** Word frequencies follow Zipf's law, as in English. */
function generateWord(random: SeededRandom): string {
  const rank = Math.floor(VOCABULARY_SIZE ** random.getFraction());
  const digits = [...rank.toString(SYLLABLES.length)];
  return digits.map((digit) => SYLLABLES[parseInt(digit, SYLLABLES.length)]).join('');
}

function generateSentence(random: SeededRandom): string {
  const opening = random.getFraction() < 0.25 ? [random.pickItem(STOCK_OPENINGS)] : [];
  const words = Array.from({ length: random.getInteger(2, 14) }, () => generateWord(random));
  return `${[...opening, ...words].join(' ')}.`;
}

export function generateSpeech(random: SeededRandom): Speech {
  const isShort = random.getFraction() < 0.3;
  const sentences = Array.from({ length: random.getInteger(1, 4) }, () => generateSentence(random));
  return createSpeech(
    random.pickItem(SPEAKERS),
    isShort ? random.pickItem(SHORT_LINES) : sentences.join(' '),
  );
}

/** One refrain recurs through the whole play. */
export function generatePlay(random: SeededRandom, speechCount: number): Speech[] {
  const refrain = Array.from({ length: 6 }, () => generateSentence(random)).join(' ');
  return Array.from({ length: speechCount }, (_value, index) =>
    index % 200 === 100 ? createSpeech('CHORUS', refrain) : generateSpeech(random),
  );
}

function rewordSpeech(random: SeededRandom, { speaker, words }: Speech, newWords: PlayWord[]): Speech {
  const start = random.getInteger(0, words.length - 1);
  const removedWords = words.slice(start, start + random.getInteger(1, 6));
  const isNewText = ({ text }: PlayWord): boolean =>
    removedWords.every(
      (word) => word.text.replace(/\W/g, '').toLowerCase() !== text.replace(/\W/g, '').toLowerCase(),
    );
  const insertedWords = newWords.filter(isNewText).slice(0, random.getInteger(1, 6));
  return {
    speaker,
    words: [...words.slice(0, start), ...insertedWords, ...words.slice(start + removedWords.length)],
  };
}

/** Cuts, rewords and adds speeches, inserts three runs of new pages, cuts one scene and moves another. */
export function revisePlay(random: SeededRandom, play: Speech[], createNewSpeech: () => Speech): Speech[] {
  const revised = play.flatMap((speech) => {
    const fraction = random.getFraction();
    if (fraction < 0.03) return [];
    if (fraction < 0.08) return [rewordSpeech(random, speech, createNewSpeech().words)];
    return fraction < 0.1 ? [speech, createNewSpeech()] : [speech];
  });
  const pickIndex = (): number => random.getInteger(0, revised.length - 60);
  for (let insertionCount = 0; insertionCount < 3; insertionCount++) {
    revised.splice(pickIndex(), 0, ...Array.from({ length: 25 }, createNewSpeech));
  }
  revised.splice(pickIndex(), 20);
  const movedScene = revised.splice(pickIndex(), 50);
  revised.splice(pickIndex(), 0, ...movedScene);
  return revised;
}

/** Sets the play in a fixed-width font, with a running header, page numbers and hyphenation. */
export function typesetPlay(
  play: Speech[],
  { charactersPerLine, linesPerPage, header }: Layout,
): TypesetPlay {
  const pages: PageWord[][] = [];
  const parts: TypesetPlay['parts'] = new Map();
  const characterWidth = 0.8 / charactersPerLine;
  const lineHeight = 0.8 / linesPerPage;
  let lineIndex = linesPerPage;
  let column = 0;

  function addWord(text: string, top: number): PageWord {
    const rect: PageWord['rect'] = [
      0.1 + column * characterWidth,
      top,
      text.length * characterWidth,
      lineHeight * 0.9,
    ];
    const word = { text, rect, lineIndex };
    pages.at(-1)!.push(word);
    column += text.length + 1;
    return word;
  }

  function startLine(): void {
    column = 0;
    if (++lineIndex <= linesPerPage) return;
    pages.push([]);
    lineIndex = 0;
    for (const text of `${header} ${pages.length}`.split(' ')) addWord(text, 0.04);
    startLine();
  }

  function addPart(playWord: PlayWord, text: string): void {
    const word = addWord(text, 0.1 + (lineIndex - 1) * lineHeight);
    parts.set(playWord, [...(parts.get(playWord) ?? []), { page: pages.length, word }]);
  }

  for (const { speaker, words } of play) {
    startLine();
    addPart(speaker, speaker.text);
    startLine();
    for (const playWord of words) {
      const { text } = playWord;
      const doesFit = column + text.length <= charactersPerLine;
      const isHyphenated = !doesFit && column + 5 <= charactersPerLine && /^\w{7}/.test(text);
      if (isHyphenated) addPart(playWord, `${text.slice(0, 4)}-`);
      if (!doesFit) startLine();
      addPart(playWord, isHyphenated ? text.slice(4) : text);
    }
    lineIndex++;
  }
  return { pages, parts };
}
