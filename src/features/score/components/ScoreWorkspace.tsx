import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { ScoreLink } from '../../../database/repositories/scoreLinks';
import { getSectionUndoScope } from '../../../database/repositories/scoreTimelines';
import type { TimelineBar } from '../../../domain/counts/timeline';
import type { Size } from '../../../domain/stage/geometry';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useSettingWriter } from '../../../shared/hooks/useSetting';
import { useBarInsertion } from '../hooks/useBarInsertion';
import { PERFORMER_FILTER_KEY } from '../hooks/useVisibleRowKeys';
import { useEditorState, useOpenScore } from '../state/scoreContext';
import { scoreStyles as styles } from '../styles/scoreStyles';
import { getScoreLayout } from '../utils/scoreLayout';
import { BarFormSheet } from './BarFormSheet';
import { BarMenuSheet } from './BarMenuSheet';
import { FailedMovesNotice } from './FailedMovesNotice';
import { ScoreGrid } from './grid/ScoreGrid';
import { PerformerPickerSheet } from './PerformerPickerSheet';
import { ScoreHeader } from './ScoreHeader';
import { ScorePanel } from './ScorePanel';
import { SectionFormSheet } from './SectionFormSheet';

type OpenSheet = { name: 'filter' | 'section' } | { name: 'barMenu' | 'barForm'; bar: TimelineBar };

/** Arranges the header, the grid and its panel in the space above the keyboard. */
export function ScoreWorkspace({ links }: { links: ScoreLink[] }): ReactElement {
  const { t } = useTranslation();
  const { productionId, section, performers, canEdit } = useOpenScore();
  const barCount = useEditorState((state) => state.timeline.bars.length);
  const rowKeys = useEditorState((state) => state.rowKeys);
  const hasSelection = useEditorState((state) => state.selection !== null);
  const isCounting = useEditorState((state) => state.playingCount !== null);
  const storeFilter = useSettingWriter<string[] | null>(productionId, PERFORMER_FILTER_KEY);
  const insertBar = useBarInsertion();
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size | null>(null);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const layout = getScoreLayout(size ?? windowSize, windowSize.fontScale, {
    hasSelection,
    hasPerformers: performers.length > 0,
    isCounting,
  });

  const openBarMenu = useCallback((bar: TimelineBar) => setSheet({ name: 'barMenu', bar }), []);
  const openFilter = (): void => setSheet({ name: 'filter' });
  const closeSheet = (): void => setSheet(null);

  return (
    <View
      style={styles.workspace}
      onLayout={({ nativeEvent: { layout: frame } }) =>
        frame.width > 0 && setSize({ width: frame.width, height: frame.height })
      }
    >
      {layout.hasScreenHeader && (
        <ScoreHeader onOpenFilter={openFilter} onEditSection={() => setSheet({ name: 'section' })} />
      )}
      <FailedMovesNotice />
      {barCount > 0 ? (
        <View style={[styles.workspace, isCounting && layout.isWide && styles.sideBySide]}>
          <ScoreGrid links={links} hasNavigation={layout.hasNavigation} onOpenBarMenu={openBarMenu} />
          <ScorePanel links={links} layout={layout} onOpenFilter={openFilter} />
        </View>
      ) : (
        <EmptyState
          icon="musical-notes"
          title={t('score.bar.emptyTitle')}
          message={t('score.bar.emptyMessage')}
        >
          {canEdit && <Button icon="add" label={t('score.bar.add')} onPress={() => insertBar(null)} />}
        </EmptyState>
      )}
      {sheet?.name === 'filter' && (
        <PerformerPickerSheet
          title={t('score.filter.title')}
          performers={performers}
          initialIds={rowKeys}
          getConfirmLabel={(count) => t('score.filter.confirm', { count })}
          onConfirm={(ids) => storeFilter(ids.length === performers.length ? null : ids)}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'section' && (
        <SectionFormSheet
          productionId={productionId}
          section={{ ...section, barCount }}
          undoScope={getSectionUndoScope(section.id)}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'barMenu' && (
        <BarMenuSheet
          bar={sheet.bar}
          onEdit={() => setSheet({ ...sheet, name: 'barForm' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'barForm' && <BarFormSheet bar={sheet.bar} onClose={closeSheet} />}
    </View>
  );
}
