import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StagePlan, Subject } from '../../../domain/stage/stageData';
import { joinParts } from '../../../domain/text';
import type { TrackStep } from '../../../domain/tracks/subjectTrack';
import type { TrackAction } from '../../../domain/tracks/trackEvents';
import { AppText } from '../../../shared/components/AppText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import { ChartThumbnail } from '../../../shared/stage/ChartThumbnail';
import {
  describeAction,
  describeChartCounts,
  describeCueLine,
  describePage,
  describeStepPosition,
  formatSpanCounts,
} from '../trackText';

const THUMBNAIL_WIDTHS = { phone: 88, tablet: 132 };

const ACTION_ICONS: Record<TrackAction, { name: IconName; color: string }> = {
  preset: { name: 'location', color: colors.success },
  entrance: { name: 'enter-outline', color: colors.success },
  move: { name: 'footsteps', color: colors.accent },
  turn: { name: 'refresh', color: colors.accent },
  exit: { name: 'exit-outline', color: colors.dangerText },
  wait: { name: 'time-outline', color: colors.textSecondary },
  crossover: { name: 'swap-horizontal', color: colors.warning },
  none: { name: 'pause', color: colors.textSecondary },
};

interface StepRowProps {
  productionId: string;
  plan: StagePlan;
  subject: Subject;
  step: TrackStep;
}

/** Opens the step's chart. */
export function StepRow({ productionId, plan, subject, step }: StepRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const { chart, scoreSpans } = step;
  const position = describeStepPosition(t, step, plan);
  const details = [
    joinParts([t('charts.untitled', { number: chart.number }), chart.title]),
    joinParts([describePage(t, chart), describeCueLine(t, chart)]),
    describeChartCounts(t, chart),
  ].filter(Boolean);

  return (
    <Touchable
      onPress={() => navigation.navigate('ChartEditor', { productionId, chartId: chart.id })}
      style={styles.row}
    >
      <View style={styles.summary}>
        <View style={styles.texts}>
          <View style={styles.action}>
            <Icon size={17} {...ACTION_ICONS[step.action]} />
            <AppText variant="bodyStrong" style={styles.texts}>
              {describeAction(t, subject, step)}
            </AppText>
          </View>
          {position !== '' && (
            <AppText variant="secondary" color={colors.text} isTabular>
              {position}
            </AppText>
          )}
          {details.map((detail, index) => (
            <AppText key={index} variant="secondary" numberOfLines={2}>
              {detail}
            </AppText>
          ))}
        </View>
        <ChartThumbnail
          productionId={productionId}
          chartId={chart.id}
          width={THUMBNAIL_WIDTHS[isTablet ? 'tablet' : 'phone']}
          highlightedSubjectId={subject.id}
        />
      </View>
      {scoreSpans.length > 0 && (
        <View style={styles.spans}>
          {scoreSpans.map((span, index) => (
            <AppText key={index} variant="secondary" color={colors.text} style={styles.span}>
              <AppText variant="secondaryStrong" color={colors.accentText} isTabular>
                {formatSpanCounts(span)}
              </AppText>
              {` ${span.text}`}
            </AppText>
          ))}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spans: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  span: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.raised,
    borderRadius: radii.sm,
  },
});
