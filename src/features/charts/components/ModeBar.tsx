import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChartTool } from '../../../domain/stage/chartGesture';
import { BottomBar } from '../../../shared/components/BottomBar';
import type { IconName } from '../../../shared/components/Icon';
import { ToolButton } from '../../../shared/components/ToolButton';
import { spacing } from '../../../shared/constants/theme';

export type EditorMode = ChartTool | 'play';

const MODE_ICONS: Record<EditorMode, IconName> = {
  view: 'eye-outline',
  move: 'move',
  draw: 'pencil',
  arrow: 'trending-up',
  erase: 'backspace-outline',
  play: 'play',
};

const DRAWING_MODES: EditorMode[] = ['draw', 'arrow', 'erase'];

interface ModeBarProps {
  mode: EditorMode;
  canEdit: boolean;
  onChange: (mode: EditorMode) => void;
}

export const ModeBar = memo(function ModeBar({ mode, canEdit, onChange }: ModeBarProps): ReactElement {
  const { t } = useTranslation();
  const modes: EditorMode[] = [canEdit ? 'move' : 'view', ...DRAWING_MODES, 'play'];
  return (
    <BottomBar style={styles.bar}>
      <View role="radiogroup" aria-label={t('charts.modes.label')} style={styles.modes}>
        {modes.map((option) => (
          <ToolButton
            key={option}
            icon={MODE_ICONS[option]}
            label={t(`charts.modes.${option}`)}
            isSelected={option === mode}
            isDisabled={!canEdit && DRAWING_MODES.includes(option)}
            onPress={() => onChange(option === 'view' ? 'move' : option)}
          />
        ))}
      </View>
    </BottomBar>
  );
});

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  modes: { flexDirection: 'row', gap: spacing.xs },
});
