import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlacedChartLink } from '../../domain/cues/scriptAnnotations';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { colors, fonts, radii, spacing } from '../constants/theme';
import { ChartThumbnail } from '../stage/ChartThumbnail';
import { StaticChart } from '../stage/StaticChart';
import { MarginButton } from './MarginButton';
import type { MarginItem } from './openScript';
import type { RowMargins } from './pageRows';
import { CHART_CAPTION_HEIGHT, SIDE_PADDING, type ScriptColumns } from './scriptColumns';
import { getLinkCaption } from './scriptText';

const NOTE_BADGE_SIZE = 20;
/** A narrower thumbnail is captioned by its number alone. */
const MIN_TITLED_WIDTH = 100;

interface SideMarginProps {
  productionId: string;
  margins: RowMargins;
  columns: ScriptColumns;
  onPressItem?: (item: MarginItem) => void;
  onLongPressItem?: (item: MarginItem) => void;
}

function LinkedChart({
  productionId,
  link,
  columns,
}: {
  productionId: string;
  link: PlacedChartLink;
  columns: ScriptColumns;
}): ReactElement {
  const { t } = useTranslation();
  const { chartStyle, sideWidth, chartHeight } = columns;
  const width = sideWidth - 2 * SIDE_PADDING;
  const caption = width < MIN_TITLED_WIDTH ? link.chartNumber : getLinkCaption(t, link);
  if (chartStyle === 'tab') {
    return (
      <View style={styles.tab}>
        <Icon name="apps" size={10} color={colors.accentText} />
        <AppText
          variant="caption"
          color={colors.text}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.tabNumber}
        >
          {link.chartNumber}
        </AppText>
      </View>
    );
  }
  if (chartStyle === 'thumbnail') {
    return (
      <>
        <ChartThumbnail productionId={productionId} chartId={link.chartId} width={width} />
        <AppText variant="caption" isCentered numberOfLines={1} maxFontSizeMultiplier={1}>
          {caption}
        </AppText>
      </>
    );
  }
  return (
    <>
      <AppText
        variant="secondaryStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.chartTitle}
      >
        {caption}
      </AppText>
      <StaticChart
        productionId={productionId}
        chartId={link.chartId}
        width={width}
        height={chartHeight - CHART_CAPTION_HEIGHT}
      />
    </>
  );
}

/** The right margin of one page: numbered notes and linked charts. */
export function SideMargin({
  productionId,
  margins,
  columns,
  onPressItem,
  onLongPressItem,
}: SideMarginProps): ReactElement {
  const { t } = useTranslation();
  const hasNoteText = columns.chartStyle === 'full';
  return (
    <View style={{ width: columns.sideWidth }}>
      {margins.notes.map(({ item: note, top, height }) => (
        <MarginButton
          key={note.id}
          item={{ kind: 'note', note }}
          label={t('script.margin.noteLabel', { number: note.number, text: note.text })}
          hasWarning={note.location.needsReview}
          onPressItem={onPressItem}
          style={[styles.item, styles.note, hasNoteText && styles.noteCard, { top, height }]}
        >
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
          {hasNoteText && (
            <AppText
              variant="secondary"
              color={colors.text}
              numberOfLines={2}
              maxFontSizeMultiplier={1.2}
              style={styles.noteText}
            >
              {note.text}
            </AppText>
          )}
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
          style={[styles.item, columns.chartStyle === 'tab' && styles.tabItem, { top, height }]}
        >
          <LinkedChart productionId={productionId} link={link} columns={columns} />
        </MarginButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { position: 'absolute', left: SIDE_PADDING, right: SIDE_PADDING },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noteCard: {
    left: spacing.md,
    right: spacing.md,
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
  tabItem: { left: 0, right: 2 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: colors.raised,
  },
  tabNumber: { fontFamily: fonts.bold, fontSize: 10, lineHeight: 12 },
  chartTitle: {
    height: CHART_CAPTION_HEIGHT,
    lineHeight: CHART_CAPTION_HEIGHT,
    paddingHorizontal: spacing.md,
  },
});
