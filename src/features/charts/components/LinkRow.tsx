import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../shared/components/Chip';
import { ChipRow } from '../../../shared/components/ChipRow';
import { IconButton } from '../../../shared/components/IconButton';
import { spacing } from '../../../shared/constants/theme';
import type { ChartEditor } from '../hooks/useChartEditor';
import { ViewOptionsSheet } from './ViewOptionsSheet';

interface LinkRowProps {
  editor: ChartEditor;
  onToggleMultiple: () => void;
  onEditDetails: () => void;
}

/** The chart's links to the script and the score, and the controls of the canvas. */
export function LinkRow({ editor, onToggleMultiple, onEditDetails }: LinkRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isViewSheetOpen, setIsViewSheetOpen] = useState(false);
  const openViewSheet = useCallback(() => setIsViewSheetOpen(true), []);
  const { canEdit, selection, data } = editor;
  const {
    productionId,
    links,
    chartWindow: { chart },
  } = data;
  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <ChipRow>
          {links.scriptLinks.map(({ anchorId, pageLabel, cueNumber }) => (
            <Chip
              key={anchorId}
              icon="link"
              label={[t('charts.links.page', { page: pageLabel }), cueNumber].filter(Boolean).join(' · ')}
              onPress={() => navigation.navigate('Script', { productionId, anchorId })}
            />
          ))}
          {canEdit && links.scriptLinks.length === 0 && (
            <Chip
              icon="link"
              label={t('charts.links.linkToScript')}
              onPress={() => navigation.navigate('Script', { productionId, linkChartId: chart.id })}
            />
          )}
          {links.scoreLinks.map(({ id, sectionId, from }) => (
            <Chip
              key={id}
              icon="musical-notes"
              label={t('charts.links.bar', { bar: from.bar.barNumber })}
              onPress={() =>
                navigation.navigate('Score', {
                  productionId,
                  sectionId,
                  barId: from.bar.id,
                  count: from.count,
                })
              }
            />
          ))}
          {canEdit && chart.title === '' && (
            <Chip icon="text" label={t('charts.details.chartTitle')} onPress={onEditDetails} />
          )}
        </ChipRow>
      </View>
      {canEdit && (
        <IconButton
          icon="checkmark-done"
          size={22}
          label={t('charts.selection.multiple')}
          isActive={selection.isMultiple}
          onPress={onToggleMultiple}
        />
      )}
      <IconButton icon="layers-outline" size={22} label={t('charts.view.open')} onPress={openViewSheet} />
      {isViewSheetOpen && <ViewOptionsSheet canEdit={canEdit} onClose={() => setIsViewSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.xs, paddingRight: spacing.xs },
  chips: { flex: 1 },
});
