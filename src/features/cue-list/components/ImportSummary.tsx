import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CueImportPlan } from '../../../domain/cueLists/planCueImport';
import { AppText } from '../../../shared/components/AppText';
import { Notice } from '../../../shared/components/Notice';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { TONES } from '../../../shared/constants/tones';
import { hasUnknownPage } from '../importText';

interface ImportSummaryProps {
  plan: CueImportPlan;
  hasScript: boolean;
  ignoredColumnTitles: string[];
}

/** The counts of a plan, and whatever in the file will not arrive. */
export function ImportSummary({ plan, hasScript, ignoredColumnTitles }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'cueList.import' });
  // Two rows of two leave room for large text.
  const flexBasis = useWindowDimensions().fontScale > 1 ? '40%' : 0;
  const tiles = [
    { name: 'added', count: plan.added.length, tone: 'success' },
    { name: 'relabelled', count: plan.relabelled.length, tone: 'accent' },
    { name: 'missing', count: plan.missing.length, tone: 'warning' },
    { name: 'unchanged', count: plan.unchangedCount, tone: 'neutral' },
  ] as const;
  const unknownPageCount = plan.added.filter(hasUnknownPage).length;
  const isUpToDate = plan.added.length + plan.relabelled.length + plan.missing.length === 0;

  return (
    <>
      <View style={styles.tiles}>
        {tiles.map(({ name, count, tone }) => {
          const { tintColor, textColor } = TONES[count === 0 ? 'neutral' : tone];
          return (
            <View
              key={name}
              accessible
              testID={`import-${name}`}
              style={[styles.tile, { flexBasis, backgroundColor: tintColor }]}
            >
              <AppText variant="title" color={textColor} isTabular>
                {count}
              </AppText>
              <AppText variant="caption" color={colors.text} numberOfLines={1} adjustsFontSizeToFit>
                {t(`summary.${name}`)}
              </AppText>
            </View>
          );
        })}
      </View>
      {isUpToDate && <Notice icon="checkmark-circle" tone="success" message={t('upToDate')} />}
      {unknownPageCount > 0 && (
        <Notice
          icon="alert-circle"
          tone="warning"
          message={hasScript ? t('unknownPages', { count: unknownPageCount }) : t('noScript')}
        />
      )}
      {ignoredColumnTitles.length > 0 && (
        <Notice
          icon="information-circle"
          message={t('ignoredColumns', { titles: ignoredColumnTitles.join(', ') })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.md },
});
