import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ScoreLink } from '../../../../database/repositories/scoreLinks';
import { ToolButton } from '../../../../shared/components/ToolButton';
import { colors } from '../../../../shared/constants/theme';
import { useSelectionActions } from '../../hooks/useSelectionActions';
import { useEditorState, useOpenScore } from '../../state/scoreContext';
import type { ScoreSelection } from '../../state/selection';
import { PerformerPickerSheet } from '../PerformerPickerSheet';
import { ChartLinkSheet } from './ChartLinkSheet';

interface SelectionToolsProps {
  selection: ScoreSelection;
  links: ScoreLink[];
  /** Hides the buttons only: a keyboard that opens in one of the sheets must not close that sheet. */
  isHidden: boolean;
  style: StyleProp<ViewStyle>;
}

export function SelectionTools({ selection, links, isHidden, style }: SelectionToolsProps): ReactElement {
  const { t } = useTranslation();
  const { editor, performers } = useOpenScore();
  const isRange = useEditorState((state) => state.mode === 'range');
  const { copySelection, pastePhrase, clearSelection, applySelection } = useSelectionActions(selection);
  const [openSheet, setOpenSheet] = useState<'apply' | 'chart' | null>(null);
  const otherPerformers = performers.filter(({ id }) => !selection.rowKeys.includes(id));

  return (
    <>
      {!isHidden && (
        <View style={[styles.tools, style]}>
          <ToolButton
            icon={isRange ? 'create-outline' : 'scan-outline'}
            iconColor={colors.accent}
            label={t(isRange ? 'score.tools.type' : 'score.tools.select')}
            onPress={() => editor.setSelection(selection, isRange ? 'edit' : 'range', isRange)}
          />
          <ToolButton icon="copy-outline" label={t('score.tools.copy')} onPress={copySelection} />
          <ToolButton
            icon="clipboard-outline"
            label={t('score.tools.paste')}
            isDisabled={!pastePhrase}
            onPress={() => pastePhrase?.()}
          />
          <ToolButton icon="backspace-outline" label={t('score.tools.clear')} onPress={clearSelection} />
          <ToolButton
            icon="people-outline"
            label={t('score.tools.apply')}
            isDisabled={otherPerformers.length === 0}
            onPress={() => setOpenSheet('apply')}
          />
          <ToolButton
            icon="link-outline"
            label={t('score.tools.chart')}
            onPress={() => setOpenSheet('chart')}
          />
        </View>
      )}
      {openSheet === 'apply' && (
        <PerformerPickerSheet
          title={t('score.tools.applyTitle')}
          performers={otherPerformers}
          initialIds={[]}
          getConfirmLabel={(count) => t('score.tools.applyConfirm', { count })}
          onConfirm={applySelection}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'chart' && (
        <ChartLinkSheet selection={selection} links={links} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ tools: { flexDirection: 'row' } });
