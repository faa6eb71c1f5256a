import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StagePlan, Subject } from '../../../domain/stage/stageData';
import { isActiveStep } from '../../../domain/tracks/subjectTrack';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { CardList } from '../../../shared/components/CardList';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { LoadingState } from '../../../shared/components/LoadingState';
import { spacing } from '../../../shared/constants/theme';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import { SubjectIcon } from '../../../shared/stage/SubjectIcon';
import { useTrackSteps } from '../hooks/useTrackQueries';
import { buildTrackSections, type TrackRow } from '../trackSections';
import { describeTotals } from '../trackText';
import { IdleGroupRow } from './IdleGroupRow';
import { StepRow } from './StepRow';
import { TrackExportSheet } from './TrackExportSheet';

interface TrackViewProps {
  productionId: string;
  plan: StagePlan;
  subject: Subject;
}

/** Give it the subject's id as `key`, so that another subject starts at the top, folded. */
export function TrackView({ productionId, plan, subject }: TrackViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEdit(productionId);
  const steps = useTrackSteps(productionId, subject);
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const [isExporting, setIsExporting] = useState(false);

  if (!steps) return <LoadingState />;
  if (!steps.some(isActiveStep)) {
    return (
      <EmptyState
        icon="footsteps"
        title={t('tracks.empty.unplacedTitle')}
        message={t('tracks.empty.unplacedMessage', { name: subject.name })}
      >
        {canEdit && (
          <Button
            label={t('tracks.empty.noChartsAction')}
            onPress={() => navigation.navigate('Charts', { productionId })}
          />
        )}
      </EmptyState>
    );
  }

  function renderRow(row: TrackRow): ReactElement {
    if (row.kind === 'step') {
      return <StepRow productionId={productionId} plan={plan} subject={subject} step={row.step} />;
    }
    const otherKeys = expandedKeys.filter((key) => key !== row.key);
    return (
      <IdleGroupRow
        steps={row.steps}
        isExpanded={row.isExpanded}
        onToggle={() => setExpandedKeys(row.isExpanded ? otherKeys : [...otherKeys, row.key])}
      />
    );
  }

  return (
    <>
      <CardList
        sections={buildTrackSections(steps, expandedKeys)}
        getItemKey={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        header={
          <View style={styles.header}>
            <SubjectIcon subject={subject} size={48} />
            <View style={styles.texts}>
              <AppText role="heading" variant="title" numberOfLines={3}>
                {subject.name}
              </AppText>
              <AppText variant="secondary">{describeTotals(t, steps)}</AppText>
            </View>
            <IconOnlyButton
              icon="share-outline"
              label={t('tracks.export.openTrack')}
              onPress={() => setIsExporting(true)}
            />
          </View>
        }
      />
      {isExporting && (
        <TrackExportSheet
          productionId={productionId}
          hint={t('tracks.export.trackHint', { name: subject.name })}
          request={{
            layout: 'trackSheets',
            title: t('tracks.print.trackTitle', { name: subject.name }),
            subjects: [subject],
          }}
          onClose={() => setIsExporting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  texts: { flex: 1 },
});
