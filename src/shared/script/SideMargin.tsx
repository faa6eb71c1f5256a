import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { PlacedNote } from '../../domain/cues/scriptAnnotations';
import { AppText } from '../components/AppText';
import { colors, fonts, radii, spacing, TOUCH_TARGET } from '../constants/theme';
import { LinkedChart } from './LinkedChart';
import { MarginButton } from './MarginButton';
import type { MarginItem } from './openScript';
import type { RowMargins } from './pageRows';
import { SIDE_PADDING, type ScriptColumns } from './scriptColumns';

const NOTE_BADGE_SIZE = 20;

interface SideMarginProps {
  productionId: string;
  margins: RowMargins;
  columns: ScriptColumns;
  onPressItem?: (item: MarginItem) => void;
  onLongPressItem?: (item: MarginItem) => void;
}

/** A note's number, with its text where the margin has room. */
function NoteMark({ note, columns }: { note: PlacedNote; columns: ScriptColumns }): ReactElement {
  const badge = (
    <View style={styles.noteBadge}>
      <AppText
        variant="caption"
        color={colors.textOnAccent}
        maxFontSizeMultiplier={1}
        style={styles.noteNumber}
      >
        {note.number}
      </AppText>
    </View>
  );
  if (columns.chartStyle !== 'full') return badge;
  return (
    <View
      style={[styles.noteCard, { width: columns.sideWidth - 2 * spacing.md, height: columns.noteHeight }]}
    >
      {badge}
      <AppText
        variant="secondary"
        color={colors.text}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.noteText}
      >
        {note.text}
      </AppText>
    </View>
  );
}

/** Places a button in the left margin if it is the only one, and otherwise at the right edge of the row. */
function getButtonStyle(columns: ScriptColumns, padding: number): ViewStyle {
  const { hasSingleMargin, flagWidth, gutterWidth, paperWidth, sideWidth } = columns;
  if (hasSingleMargin) return { left: 0, right: 0, paddingRight: gutterWidth, alignItems: 'flex-end' };
  // The button of a narrow margin reaches over the edge of the paper.
  const overlap = Math.max(0, TOUCH_TARGET - sideWidth);
  return {
    left: flagWidth + gutterWidth + paperWidth - overlap,
    width: sideWidth + overlap,
    paddingLeft: overlap + padding,
    paddingRight: padding,
    alignItems: 'flex-start',
  };
}

/** The numbered notes and linked charts of one page. */
export const SideMargin = memo(function SideMargin({
  productionId,
  margins,
  columns,
  onPressItem,
  onLongPressItem,
}: SideMarginProps): ReactElement {
  const { t } = useTranslation();
  const noteStyle = getButtonStyle(columns, columns.chartStyle === 'full' ? spacing.md : SIDE_PADDING);
  const chartStyle = getButtonStyle(columns, columns.chartStyle === 'tab' ? 0 : SIDE_PADDING);
  return (
    <>
      {margins.notes.map(({ item: note, top, height }) => (
        <MarginButton
          key={note.id}
          item={{ kind: 'note', note }}
          label={t('script.margin.noteLabel', { number: note.number, text: note.text })}
          hasWarning={note.location.needsReview}
          onPressItem={onPressItem}
          style={[styles.button, noteStyle, { top, height }]}
        >
          <NoteMark note={note} columns={columns} />
        </MarginButton>
      ))}
      {margins.chartLinks.map(({ item: link, top, height }) => (
        <MarginButton
          key={link.id}
          item={{ kind: 'chartLink', link }}
          label={t('script.openChart', { number: link.chartNumber })}
          hasWarning={link.location.needsReview}
          onPressItem={onPressItem}
          onLongPressItem={onLongPressItem}
          style={[styles.button, chartStyle, { top, height }]}
        >
          <LinkedChart productionId={productionId} link={link} columns={columns} />
        </MarginButton>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  button: { position: 'absolute', justifyContent: 'center' },
  noteCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  noteBadge: {
    width: NOTE_BADGE_SIZE,
    height: NOTE_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentFill,
  },
  noteNumber: { fontFamily: fonts.bold },
  noteText: { flex: 1 },
});
