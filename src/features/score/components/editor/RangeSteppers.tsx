import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRangeLength } from '../../../../domain/counts/timeline';
import { spacing } from '../../../../shared/constants/theme';
import { useEditorState, useOpenScore } from '../../state/scoreContext';
import { createSelection, resizeSelection, type ScoreSelection } from '../../state/selection';
import { CompactStepper } from './CompactStepper';

/** Grows and shrinks the selection at its right and bottom edges. */
export function RangeSteppers({ selection }: { selection: ScoreSelection }): ReactElement {
  const { t } = useTranslation();
  const { editor } = useOpenScore();
  const countTotal = useEditorState((state) => state.timeline.countTotal);
  const allRowKeys = useEditorState((state) => state.rowKeys);
  const { rowKeys, range, focus } = selection;
  const nextRowKey = allRowKeys[allRowKeys.indexOf(rowKeys.at(-1)!) + 1];

  function stepRows(step: 1 | -1): void {
    const nextRowKeys = step > 0 ? [...rowKeys, nextRowKey!] : rowKeys.slice(0, -1);
    editor.setSelection(
      createSelection(nextRowKeys, range, { ...focus, rowKey: nextRowKeys.at(-1)! }),
      'range',
    );
  }

  return (
    <View style={styles.row}>
      <CompactStepper
        label={t('score.editor.selectedCounts')}
        valueText={t('score.counts', { count: getRangeLength(range) })}
        canDecrease={range.end > range.start}
        canIncrease={range.end < countTotal}
        onStep={(step) => editor.setSelection(resizeSelection(selection, range.end + step), 'range')}
        style={styles.stepper}
      />
      <CompactStepper
        label={t('score.editor.selectedRows')}
        valueText={t('score.rows', { count: rowKeys.length })}
        canDecrease={rowKeys.length > 1}
        canIncrease={nextRowKey !== undefined}
        onStep={stepRows}
        style={styles.stepper}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm }, stepper: { flex: 1 } });
