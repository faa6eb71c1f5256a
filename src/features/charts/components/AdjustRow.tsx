import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { ArrowButtons } from '../../../shared/stage/ArrowButtons';
import { hasAngle, listOnstagePlacements } from '../utils/placementActions';
import type { ChartEditor } from '../hooks/useChartEditor';
import { useEditorPreferences } from '../hooks/useEditorPreferences';
import { panelStyles } from '../styles/panelStyles';

/** Moves and turns the selection without a drag. */
export function AdjustRow({ editor: { actions, selection } }: { editor: ChartEditor }): ReactElement {
  const { t } = useTranslation();
  const sign = useEditorPreferences((preferences) => (preferences.isPerformerView ? -1 : 1));
  const isTurned = listOnstagePlacements(selection.selected).some(hasAngle);
  return (
    <View style={panelStyles.buttonRow}>
      <ArrowButtons
        getLabel={(name) => t(`charts.adjust.${name}`)}
        onPress={({ x, y }) => actions.nudge({ x: x * sign, y: y * sign })}
      />
      <View style={styles.mirrored}>
        <IconOnlyButton
          icon="refresh"
          size={22}
          label={t('charts.adjust.anticlockwise')}
          onPress={() => actions.turn(-1)}
        />
      </View>
      <IconOnlyButton
        icon="refresh"
        size={22}
        label={t('charts.adjust.clockwise')}
        onPress={() => actions.turn(1)}
      />
      <IconOnlyButton
        icon={isTurned ? 'location' : 'location-outline'}
        size={22}
        label={t(isTurned ? 'charts.adjust.resetAngle' : 'charts.adjust.showFacing')}
        onPress={actions.toggleAngle}
      />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
