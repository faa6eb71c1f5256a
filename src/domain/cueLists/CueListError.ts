type CueListErrorCode =
  | 'too_large'
  | 'too_many_cues'
  | 'undecodable'
  | 'undecodable_cell'
  | 'missing_header'
  | 'ambiguous_columns'
  | 'no_cues'
  | 'unclosed_quote'
  | 'extra_cells'
  | 'incomplete_export'
  | 'missing_number'
  | 'ambiguous_number'
  | 'invalid_number'
  | 'number_too_long'
  | 'duplicate_number'
  | 'missing_type'
  | 'unknown_type'
  | 'text_too_long'
  | 'invalid_auto_follow';

interface CueListErrorDetails {
  rowNumber?: number;
  value?: string;
  /** The earlier row of a duplicate. */
  otherRowNumber?: number;
}

/** A file that cannot be imported without guessing. */
export class CueListError extends Error {
  override readonly name = 'CueListError';

  constructor(
    readonly code: CueListErrorCode,
    readonly details: CueListErrorDetails = {},
  ) {
    super(`cannot import cue list: ${code} ${JSON.stringify(details)}`);
  }
}
