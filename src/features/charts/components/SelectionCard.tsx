import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOnstage } from '../../../domain/stage/stageData';
import { AppText } from '../../../shared/components/AppText';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { BAR_MAX_FONT_SCALE } from '../../../shared/constants/theme';
import { describeReadout } from '../../../shared/stage/describePosition';
import { describeSubjectLocation } from '../utils/describeSubjectLocation';
import { listOnstagePlacements } from '../utils/placementActions';
import type { ChartEditor } from '../hooks/useChartEditor';
import { useDragReadout } from '../hooks/useDragReadout';
import type { ChartSubject } from '../hooks/useSelection';
import { panelStyles as styles } from '../styles/panelStyles';
import { SubjectAvatar } from './SubjectAvatar';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };

/** A component of its own, so that following a drag renders nothing else. */
function Readout({ editor, entry }: { editor: ChartEditor; entry: ChartSubject }): ReactElement {
  const { t } = useTranslation();
  const { plan } = editor.data.stage;
  const dragReadout = useDragReadout(editor.dragState, entry.subject.id, plan);

  function describePosition(): string {
    if (dragReadout) return describeReadout(dragReadout, plan.unit);
    return editor.canEdit && !isOnstage(entry.placement)
      ? t('charts.selection.tapToPlace')
      : describeSubjectLocation(t, entry, plan);
  }

  return (
    <AppText testID="positionReadout" variant="secondary" isTabular adjustsFontSizeToFit {...ONE_LINE}>
      {describePosition()}
    </AppText>
  );
}

interface SelectionCardProps {
  editor: ChartEditor;
  onOpenList: () => void;
  onOpenActions: () => void;
}

export function SelectionCard({ editor, onOpenList, onOpenActions }: SelectionCardProps): ReactElement {
  const { t } = useTranslation();
  const { selection, canEdit, isAdjusting, toggleAdjusting } = editor;
  const { selected, isMultiple } = selection;
  const single = selected.length === 1 && !isMultiple ? selected[0] : undefined;
  const hasOnstage = listOnstagePlacements(selected).length > 0;
  return (
    <View style={styles.card}>
      {single && <SubjectAvatar subject={single.subject} size={28} />}
      <View style={styles.fill}>
        <AppText variant="bodyStrong" {...ONE_LINE}>
          {single ? single.subject.name : t('charts.selection.count', { count: selected.length })}
        </AppText>
        {single ? (
          <Readout key={single.subject.id} editor={editor} entry={single} />
        ) : (
          <AppText variant="secondary" {...ONE_LINE}>
            {t(isMultiple || !canEdit ? 'charts.selection.tapHint' : 'charts.selection.groupHint')}
          </AppText>
        )}
      </View>
      <View style={styles.cardButtons}>
        {!single && (
          <IconOnlyButton icon="list" size={22} label={t('charts.selection.open')} onPress={onOpenList} />
        )}
        {canEdit && hasOnstage && (
          <IconOnlyButton
            icon="navigate-outline"
            size={22}
            label={t('charts.selection.adjust')}
            isActive={isAdjusting}
            onPress={toggleAdjusting}
          />
        )}
        {canEdit && single && !hasOnstage && (
          <IconOnlyButton
            icon="close"
            size={22}
            label={t('charts.selection.clear')}
            onPress={selection.clear}
          />
        )}
        {canEdit && (
          <IconOnlyButton
            icon="shapes-outline"
            size={22}
            label={t('charts.selection.arrange')}
            isDisabled={selected.length === 0}
            onPress={onOpenActions}
          />
        )}
      </View>
    </View>
  );
}
