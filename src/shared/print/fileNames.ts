import { truncateText } from '../../domain/text';

/** In code points of up to four bytes. With the date and extension, a name stays within 255 bytes. */
const MAX_TITLE_LENGTH = 32;
const MAX_NAME_LENGTH = 58;

/** Control characters, those that file systems reserve, and those that have a meaning in a file URI. */
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f/\\:*?"<>|%#[\]^]/g;

function cleanName(name: string): string {
  return name
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s.]+/, '')
    .trim();
}

function formatLocalDate(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

/** Returns a name such as "The Lantern Keeper - Calling script - 2027-01-10.pdf". */
export function getExportFileName(
  { productionTitle, title }: { productionTitle: string; title: string },
  extension: string,
  date: Date,
): string {
  const parts = [truncateText(cleanName(productionTitle), MAX_TITLE_LENGTH).trim(), cleanName(title)];
  const name = truncateText(parts.filter((part) => part !== '').join(' - '), MAX_NAME_LENGTH).trim();
  return `${name} - ${formatLocalDate(date)}.${extension}`;
}
