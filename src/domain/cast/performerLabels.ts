import { TEXT_LIMITS } from '../limits';
import { truncateText } from '../text';

const MAX_LABEL_LENGTH = TEXT_LIMITS.performer.label;

/** Splits the part of `name` before any bracket into upper-case words, without a leading "The". */
function listWords(name: string): string[] {
  const roleName = name.replace(/(\S)\s*\(.*$/, '$1').replace(/^\s*the\s+(?=\S)/i, '');
  return roleName
    .toUpperCase()
    .replace(/['’]/g, '')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean);
}

/** In order of preference: "Dancer 12" gives D12, "Mara Lind" gives ML, and "Mara" gives MA, then MR. */
function listLabelCandidates(firstWord: string, laterWords: string[]): string[] {
  const [initial = '', ...otherLetters] = Array.from(firstWord);
  const lastWord = laterWords.at(-1) ?? '';
  const trailingNumber = /\d+$/.exec(lastWord || otherLetters.join(''))?.[0];
  if (trailingNumber) {
    return [initial + trailingNumber, ...otherLetters.map((letter) => initial + letter + trailingNumber)];
  }
  const secondLetters = [...Array.from(lastWord).slice(0, 1), ...otherLetters];
  return secondLetters.length > 0 ? secondLetters.map((letter) => initial + letter) : [initial];
}

/** Returns a label for `name` that is not in `usedLabels`, ignoring case. Empty for a blank name. */
export function suggestLabel(name: string, usedLabels: readonly string[]): string {
  const [firstWord = name.trim(), ...laterWords] = listWords(name);
  if (firstWord === '') return '';
  const usedLabelSet = new Set(usedLabels.map((label) => label.toUpperCase()));
  const unusedCandidate = listLabelCandidates(firstWord, laterWords)
    .map((candidate) => truncateText(candidate, MAX_LABEL_LENGTH))
    .find((candidate) => !usedLabelSet.has(candidate));
  if (unusedCandidate) return unusedCandidate;

  const initial = truncateText(firstWord, 1);
  let suffix = 2;
  while (usedLabelSet.has(`${initial}${suffix}`)) suffix++;
  return truncateText(`${initial}${suffix}`, MAX_LABEL_LENGTH);
}
