import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScoreLink } from '../../../../database/repositories/scoreLinks';
import { BottomBar } from '../../../../shared/components/BottomBar';
import { spacing } from '../../../../shared/constants/theme';
import { useSelectedMove } from '../../hooks/useSelectedMove';
import { useEditorState, useOpenScore } from '../../state/scoreContext';
import type { ScoreSelection } from '../../state/selection';
import type { ScoreLayout } from '../../utils/scoreLayout';
import { MoveField } from './MoveField';
import { MoveReader } from './MoveReader';
import { MoveShortcuts } from './MoveShortcuts';
import { RangeSteppers } from './RangeSteppers';
import { SelectionSummary } from './SelectionSummary';
import { SelectionTools } from './SelectionTools';

const MAX_PANEL_WIDTH = 1000;

interface SelectionPanelProps {
  selection: ScoreSelection;
  links: ScoreLink[];
  layout: ScoreLayout;
}

/** One column on a phone, and two when wide. The tree is the same in both, so that the field keeps its focus. */
export function SelectionPanel({ selection, links, layout }: SelectionPanelProps): ReactElement {
  const { isWide, hasTools } = layout;
  const { canEdit } = useOpenScore();
  const isRange = useEditorState((state) => state.mode === 'range');
  const move = useSelectedMove(selection);
  const lineStyle = [styles.line, isWide && styles.wideLine];
  const partStyle = isWide && styles.widePart;

  function renderInput(): ReactElement {
    if (!canEdit) return <MoveReader selection={selection} text={move.underlyingText} />;
    return isRange ? (
      <RangeSteppers selection={selection} />
    ) : (
      <MoveField selection={selection} move={move} layout={layout} />
    );
  }

  const hasShortcuts = canEdit && !isRange && (hasTools || !isWide);
  return (
    <BottomBar style={styles.panel}>
      <View style={lineStyle}>
        <View style={partStyle}>
          <SelectionSummary selection={selection} />
        </View>
        <View style={partStyle}>{renderInput()}</View>
      </View>
      <View style={lineStyle}>
        {hasShortcuts && (
          <View style={partStyle}>
            <MoveShortcuts selection={selection} move={move} />
          </View>
        )}
        {canEdit && (
          <SelectionTools selection={selection} links={links} isHidden={!hasTools} style={partStyle} />
        )}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: MAX_PANEL_WIDTH, gap: 6, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  line: { gap: spacing.xs },
  wideLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  widePart: { flex: 1 },
});
