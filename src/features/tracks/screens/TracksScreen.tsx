import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Button } from '../../../shared/components/Button';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { useIsKeyboardVisible } from '../../../shared/hooks/useIsKeyboardVisible';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import { useRowCount } from '../../../shared/hooks/useRows';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useStageData } from '../../../shared/stage/stageQueries';
import { NoTracksState } from '../components/NoTracksState';
import { PaperworkExportSheet } from '../components/PaperworkExportSheet';
import { SubjectList } from '../components/SubjectList';
import { TrackView } from '../components/TrackView';
import { useAppearances } from '../hooks/useTrackQueries';
import { tracksStyles as styles } from '../styles/tracksStyles';

export function TracksScreen({ route, navigation }: ScreenProps<'Tracks'>): ReactElement {
  const { t } = useTranslation();
  const { productionId } = route.params;
  const isTablet = useIsTablet();
  const isKeyboardVisible = useIsKeyboardVisible();
  const stage = useStageData(productionId);
  const chartCount = useRowCount('chart', productionId);
  const appearances = useAppearances(productionId);
  const [selectedSubjectId, setSelectedSubjectId] = useState<string | null>(null);
  const [isExporting, setIsExporting] = useState(false);

  function openTrack(subjectId: string): void {
    if (isTablet) setSelectedSubjectId(subjectId);
    else navigation.navigate('SubjectTrack', { productionId, subjectId });
  }

  function renderContent(): ReactElement {
    if (!stage || !appearances || chartCount === undefined) return <LoadingState />;
    const subjects = [...stage.performers, ...stage.setItems];
    const shownSubject = subjects.find(({ id }) => id === selectedSubjectId) ?? subjects[0];
    if (!shownSubject) return <NoTracksState productionId={productionId} cause="noSubjects" />;
    if (chartCount === 0) return <NoTracksState productionId={productionId} cause="noCharts" />;
    return (
      <View style={styles.panes}>
        <View style={isTablet ? styles.subjectPane : styles.phonePane}>
          <View style={styles.column}>
            <SubjectList
              subjects={subjects}
              appearances={appearances}
              chartCount={chartCount}
              selectedSubjectId={isTablet ? shownSubject.id : null}
              onSelect={openTrack}
            />
          </View>
          {!isKeyboardVisible && (
            <BottomBar>
              <Button icon="print" label={t('tracks.export.open')} onPress={() => setIsExporting(true)} />
            </BottomBar>
          )}
        </View>
        {isTablet && (
          <View style={styles.trackPane}>
            <TrackView
              key={shownSubject.id}
              productionId={productionId}
              plan={stage.plan}
              subject={shownSubject}
            />
          </View>
        )}
        {isExporting && (
          <PaperworkExportSheet
            productionId={productionId}
            subjects={subjects.filter(({ id }) => id in appearances)}
            onClose={() => setIsExporting(false)}
          />
        )}
      </View>
    );
  }

  return (
    <Screen>
      <NavigationHeader title={t('tracks.title')} />
      {renderContent()}
    </Screen>
  );
}
