/**
 * Splits the text of the move field into lines, one for each count.
 *
 * Return is read as a line break, not as a submit event, because the field is emptied asynchronously:
 * a key pressed before that arrives appended to the previous move, and only the break tells them apart.
 */
export class FieldLineReader {
  /** The start of the field's text that was already returned as finished lines. */
  private consumedText = '';

  /** Every returned line but the last is finished. `previousText` is the unfinished line before this change. */
  readLines(fieldText: string, previousText: string): string[] {
    const isStillInField = fieldText !== this.consumedText && fieldText.startsWith(this.consumedText);
    const text = isStillInField ? fieldText.slice(this.consumedText.length) : fieldText;
    this.consumedText = fieldText.slice(0, fieldText.lastIndexOf('\n') + 1);
    // Return finishes the whole move, wherever the caret is.
    const isReturnOnly = text.includes('\n') && text.replace('\n', '') === previousText;
    return isReturnOnly ? [previousText, ''] : text.split(/\r?\n/);
  }
}
