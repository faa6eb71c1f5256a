import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useStageData } from '../../../shared/stage/stageQueries';
import { TrackView } from '../components/TrackView';
import { tracksStyles as styles } from '../styles/tracksStyles';

export function SubjectTrackScreen({ route, navigation }: ScreenProps<'SubjectTrack'>): ReactElement {
  const { t } = useTranslation();
  const { productionId, subjectId } = route.params;
  const stage = useStageData(productionId);

  function renderContent(): ReactElement {
    if (!stage) return <LoadingState />;
    const subject = [...stage.performers, ...stage.setItems].find(({ id }) => id === subjectId);
    if (subject)
      return <TrackView key={subject.id} productionId={productionId} plan={stage.plan} subject={subject} />;
    return (
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title={t('tracks.empty.deletedTitle')}
        message={t('tracks.empty.deletedMessage')}
      >
        <Button label={t('tracks.empty.deletedAction')} onPress={navigation.goBack} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <NavigationHeader title={t('tracks.trackTitle')} />
      <View style={styles.column}>{renderContent()}</View>
    </Screen>
  );
}
