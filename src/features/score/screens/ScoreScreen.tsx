import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readTimeline } from '../../../database/repositories/scoreTimelines';
import { getEntityTopics } from '../../../database/topics';
import { sortPerformers } from '../../../domain/stage/subjectSorting';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { useRow, useRows } from '../../../shared/hooks/useRows';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useScoreLinks } from '../../../shared/score/useScoreLinks';
import { ScoreProvider } from '../components/ScoreProvider';
import { ScoreWorkspace } from '../components/ScoreWorkspace';
import { useVisibleRowKeys } from '../hooks/useVisibleRowKeys';

export function ScoreScreen({ route: { params }, navigation }: ScreenProps<'Score'>): ReactElement {
  const { t } = useTranslation();
  const { productionId, sectionId } = params;
  const section = useRow('scoreSection', productionId, sectionId);
  const timeline = useLocalQuery({
    key: ['timeline', sectionId],
    productionId,
    topics: getEntityTopics('scoreBar', sectionId),
    read: (store) => readTimeline(store, productionId, sectionId),
  });
  const links = useScoreLinks(productionId, { sectionId });
  const unsortedPerformers = useRows('performer', productionId);
  const performers = useMemo(
    () => unsortedPerformers && sortPerformers(unsortedPerformers),
    [unsortedPerformers],
  );
  const rowKeys = useVisibleRowKeys(productionId, performers);

  if (section && timeline && links && performers && rowKeys) {
    return (
      <Screen>
        <ScoreProvider
          key={sectionId}
          params={params}
          section={section}
          timeline={timeline}
          performers={performers}
          rowKeys={rowKeys}
        >
          <ScoreWorkspace links={links} />
        </ScoreProvider>
      </Screen>
    );
  }
  return (
    <Screen>
      <NavigationHeader title={section?.title ?? t('score.title')} />
      {section === null ? (
        <EmptyState
          icon="musical-notes"
          title={t('score.sections.missingTitle')}
          message={t('score.sections.missingMessage')}
        >
          <Button
            label={t('score.sections.showAll')}
            onPress={() => navigation.popTo('ScoreSections', { productionId })}
          />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
