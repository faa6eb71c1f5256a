import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  extendSelection,
  type PageSelection,
  type SelectionEdge,
} from '../../../domain/anchors/wordSelection';
import { AppText } from '../../../shared/components/AppText';
import { BottomBar } from '../../../shared/components/BottomBar';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { ToolButton } from '../../../shared/components/ToolButton';
import { CUE_COLORS, CUE_ICONS, CUE_TYPES } from '../../../shared/constants/cueTypes';
import { BAR_MAX_FONT_SCALE, colors, CONTENT_MAX_WIDTH, spacing } from '../../../shared/constants/theme';
import { usePageWords } from '../../../shared/pdf/usePdfQueries';
import { describeSelection } from '../../../shared/script/scriptText';
import type { ScriptSheet } from '../types';

interface SelectionBarProps {
  path: string;
  selection: PageSelection;
  onChange: (selection: PageSelection | null) => void;
  onOpenSheet: (sheet: ScriptSheet) => void;
}

/** The selected words, and what can be added to them. */
export function SelectionBar({ path, selection, onChange, onOpenSheet }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const isOneRow = useWindowDimensions().width >= CONTENT_MAX_WIDTH;
  const words = usePageWords(path, selection.page).data;
  const extendEdge = (edge: SelectionEdge): void =>
    words && onChange(extendSelection(selection, words, edge));
  return (
    <BottomBar style={[styles.bar, isOneRow && styles.row]}>
      <View style={[styles.row, isOneRow && styles.half]}>
        <IconOnlyButton
          icon="close"
          size={20}
          color={colors.textSecondary}
          label={t('script.selection.clear')}
          onPress={() => onChange(null)}
        />
        <AppText
          variant="secondaryStrong"
          numberOfLines={1}
          ellipsizeMode="middle"
          aria-live="polite"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.quote}
        >
          {describeSelection(t, selection)}
        </AppText>
        <IconOnlyButton
          icon="play-skip-back-outline"
          size={18}
          label={t('script.selection.extendStart')}
          onPress={() => extendEdge('start')}
        />
        <IconOnlyButton
          icon="play-skip-forward-outline"
          size={18}
          label={t('script.selection.extendEnd')}
          onPress={() => extendEdge('end')}
        />
      </View>
      <View style={[styles.row, isOneRow && styles.half]}>
        {CUE_TYPES.map((type) => (
          <ToolButton
            key={type}
            icon={CUE_ICONS[type]}
            iconColor={CUE_COLORS[type]}
            label={t(`common.cueTypes.${type}`)}
            onPress={() => onOpenSheet({ kind: 'newCue', selection, type })}
          />
        ))}
        <ToolButton
          icon="create-outline"
          iconColor={colors.accent}
          label={t('script.selection.note')}
          onPress={() => onOpenSheet({ kind: 'newNote', selection })}
        />
        <ToolButton
          icon="link"
          iconColor={colors.accent}
          label={t('script.selection.chart')}
          onPress={() => onOpenSheet({ kind: 'newChartLink', selection })}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, paddingHorizontal: spacing.xs, paddingTop: 0, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1, paddingTop: spacing.xs },
  quote: { flex: 1 },
});
