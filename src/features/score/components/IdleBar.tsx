import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Chip } from '../../../shared/components/Chip';
import { BAR_MAX_FONT_SCALE, spacing } from '../../../shared/constants/theme';
import { useEditorState, useOpenScore } from '../state/scoreContext';

interface IdleBarProps {
  isWide: boolean;
  onCountAlong: () => void;
  onOpenFilter: () => void;
}

/** The bottom of the screen while nothing is selected. */
export function IdleBar({ isWide, onCountAlong, onOpenFilter }: IdleBarProps): ReactElement {
  const { t } = useTranslation();

  const { performers, canEdit } = useOpenScore();
  const performerCount = performers.length;
  const shownCount = useEditorState((state) => state.rowKeys.length - 1);

  return (
    <BottomBar style={[styles.bar, isWide && styles.wideBar]}>
      <AppText
        variant="secondary"
        isCentered={!isWide}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.hint}
      >
        {t(canEdit ? 'score.grid.hint' : 'score.grid.viewerHint')}
      </AppText>
      <View style={styles.actions}>
        <Chip icon="play" label={t('score.countAlong.title')} onPress={onCountAlong} />
        {performerCount > 0 && (
          <Chip
            icon={shownCount < performerCount ? 'funnel' : 'people'}
            label={
              shownCount < performerCount
                ? t('score.filter.summary', { shownCount, performerCount })
                : t('score.filter.open')
            }
            onPress={onOpenFilter}
          />
        )}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', gap: 0, paddingBottom: spacing.xs },
  wideBar: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.lg, paddingTop: spacing.xs },
  hint: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
});
