import type { TFunction } from 'i18next';
import { indexById } from '../../../domain/collections';
import { LYRICS_ROW_KEY } from '../../../domain/counts/spans';
import type { Performer } from '../../../domain/entities';
import { colors } from '../../../shared/constants/theme';

export interface GridRow {
  key: string;
  index: number;
  name: string;
  color: string;
  /** Null for the lyrics. */
  performer: Performer | null;
}

/** Leaves out the key of a performer who was just deleted. */
export function buildGridRows(t: TFunction, rowKeys: string[], performers: Performer[]): GridRow[] {
  const performersById = indexById(performers);
  return rowKeys.flatMap((key, index): GridRow[] => {
    if (key === LYRICS_ROW_KEY) {
      return [{ key, index, name: t('score.lyrics'), color: colors.textSecondary, performer: null }];
    }
    const performer = performersById.get(key);
    return performer ? [{ key, index, name: performer.name, color: performer.color, performer }] : [];
  });
}
