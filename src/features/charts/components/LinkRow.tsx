import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { spacing } from '../../../shared/constants/theme';
import type { ChartEditor } from '../hooks/useChartEditor';
import { useValueAfterFrame } from '../hooks/useValueAfterFrame';
import { LinkChips } from './LinkChips';
import { ViewOptionsSheet } from './ViewOptionsSheet';

interface LinkRowProps {
  editor: ChartEditor;
  onToggleMultiple: () => void;
  onEditDetails: () => void;
}

/** The chart's links to the script and the score, and the controls of the canvas. */
export function LinkRow({ editor, onToggleMultiple, onEditDetails }: LinkRowProps): ReactElement {
  const { t } = useTranslation();
  const [isViewSheetOpen, setIsViewSheetOpen] = useState(false);
  const openViewSheet = useCallback(() => setIsViewSheetOpen(true), []);
  const { canEdit, selection, data } = editor;
  // The chips follow the stage, which does not wait for them.
  const deferredData = useValueAfterFrame(data);
  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <LinkChips data={deferredData} canEdit={canEdit} onEditDetails={onEditDetails} />
      </View>
      {canEdit && (
        <IconOnlyButton
          icon="checkmark-done"
          size={22}
          label={t('charts.selection.multiple')}
          isActive={selection.isMultiple}
          onPress={onToggleMultiple}
        />
      )}
      <IconOnlyButton icon="layers-outline" size={22} label={t('charts.view.open')} onPress={openViewSheet} />
      {isViewSheetOpen && <ViewOptionsSheet canEdit={canEdit} onClose={() => setIsViewSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.xs, paddingRight: spacing.xs },
  chips: { flex: 1 },
});
