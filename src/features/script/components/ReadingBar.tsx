import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Badge } from '../../../shared/components/Badge';
import { BottomBar } from '../../../shared/components/BottomBar';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { spacing } from '../../../shared/constants/theme';
import { useUndo } from '../../../shared/hooks/useUndo';
import type { OpenScript } from '../../../shared/script/openScript';
import { PageScrubber } from '../../../shared/script/PageScrubber';
import type { ScriptNavigation } from '../../../shared/script/useScriptNavigation';

interface ReadingBarProps {
  script: OpenScript;
  navigation: ScriptNavigation;
  canEdit: boolean;
  /** Explains how to add the first cue. */
  hasHint: boolean;
}

/** The bar while nothing is selected: undo and the page scrubber. */
export function ReadingBar({ script, navigation, canEdit, hasHint }: ReadingBarProps): ReactElement {
  const { t } = useTranslation();
  const { canUndo, canRedo, undo, redo } = useUndo(script.productionId, 'script');
  return (
    <BottomBar style={styles.bar}>
      {canEdit && hasHint && (
        <AppText variant="secondary" isCentered style={styles.hint}>
          {t('script.selection.hint')}
        </AppText>
      )}
      <View style={styles.row}>
        {canEdit ? (
          <>
            <IconOnlyButton
              icon="arrow-undo-outline"
              size={22}
              label={t('common.undo')}
              isDisabled={!canUndo}
              onPress={undo}
            />
            <IconOnlyButton
              icon="arrow-redo-outline"
              size={22}
              label={t('common.redo')}
              isDisabled={!canRedo}
              onPress={redo}
            />
          </>
        ) : (
          <View style={styles.badge}>
            <Badge tone="neutral" label={t('common.viewOnly')} />
          </View>
        )}
        <PageScrubber
          scriptFile={script.scriptFile}
          currentPage={navigation.currentPage}
          onChangePage={navigation.goToPage}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  hint: { paddingTop: spacing.xs },
  badge: { paddingLeft: spacing.sm },
});
