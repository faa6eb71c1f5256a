import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PageSelection } from '../../../domain/anchors/wordSelection';
import { filterCueTypes } from '../../../domain/cues/scriptAnnotations';
import type { CueType } from '../../../domain/entities';
import { BottomBar } from '../../../shared/components/BottomBar';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { colors, spacing } from '../../../shared/constants/theme';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import { useStableCallback } from '../../../shared/hooks/useStableCallback';
import { CueTypeFilter } from '../../../shared/script/CueTypeFilter';
import { useDraftStatus } from '../../../shared/script/draftQueries';
import { ItemDetailsSheet, type DetailedItem } from '../../../shared/script/ItemDetailsSheet';
import type { MarginItem, OpenScript } from '../../../shared/script/openScript';
import { PageScrubber } from '../../../shared/script/PageScrubber';
import { ScriptNotice } from '../../../shared/script/ScriptNotice';
import { ScriptPages, type ScriptPagesHandle } from '../../../shared/script/ScriptPages';
import { ScriptSearchSheet } from '../../../shared/script/ScriptSearchSheet';
import { describePagePosition } from '../../../shared/script/scriptText';
import { useNearbyAnnotations } from '../../../shared/script/useNearbyAnnotations';
import { useScriptNavigation } from '../../../shared/script/useScriptNavigation';
import type { ScrollPosition } from '../../../shared/script/useScriptScroll';
import { useHasSidePane } from '../../../shared/hooks/useHasSidePane';
import { CallingList } from './CallingList';
import { CallingListPanel } from './CallingListPanel';

interface CallingScriptProps {
  script: OpenScript;
  initialPosition: ScrollPosition;
}

export function CallingScript({ script, initialPosition }: CallingScriptProps): ReactElement {
  const { t } = useTranslation();
  const { productionId, scriptFile } = script;
  const { navigate } = useNavigation();
  const hasSidePane = useHasSidePane();
  const isTablet = useIsTablet();
  const pagesRef = useRef<ScriptPagesHandle>(null);
  const navigation = useScriptNavigation(pagesRef, script, initialPosition);
  const [cueTypes, setCueTypes] = useState<CueType[]>([]);
  const [detailedItem, setDetailedItem] = useState<DetailedItem | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const [foundPhrase, setFoundPhrase] = useState<PageSelection | null>(null);
  const annotations = useNearbyAnnotations(script, navigation.currentPage);
  const status = useDraftStatus(script, annotations.isLoaded);
  const pages = useMemo(() => filterCueTypes(annotations.pages, cueTypes), [annotations.pages, cueTypes]);

  const openChart = useStableCallback((chartId: string) =>
    navigate('ChartEditor', { productionId, chartId }),
  );
  const openItem = useStableCallback((item: MarginItem) =>
    item.kind === 'chartLink' ? openChart(item.link.chartId) : setDetailedItem(item),
  );

  const filter = <CueTypeFilter selectedTypes={cueTypes} onChange={setCueTypes} />;
  const list = (
    <CallingList
      key={String(cueTypes)}
      script={script}
      cueTypes={cueTypes}
      duplicateKeys={annotations.duplicateKeys}
      currentPage={navigation.settledPage}
      onShowLocation={navigation.goToSelection}
      onOpenChart={openChart}
    />
  );
  return (
    <Screen>
      <NavigationHeader
        title={t('callingScript.title')}
        subtitle={describePagePosition(t, scriptFile, navigation.currentPage)}
        right={
          <>
            <IconOnlyButton icon="search" label={t('common.search')} onPress={() => setIsSearching(true)} />
            <IconOnlyButton
              icon="moon-outline"
              label={t('callingScript.show.title')}
              onPress={() => navigate('ShowMode', { productionId })}
            />
          </>
        }
      />
      <View style={styles.body}>
        {hasSidePane && (
          <View style={styles.pane}>
            {filter}
            {list}
          </View>
        )}
        <View style={styles.script}>
          {!hasSidePane && filter}
          <ScriptNotice
            script={script}
            status={status}
            onPlaceCues={(placeCueIds) => navigate('Script', { productionId, placeCueIds })}
          />
          <ScriptPages
            ref={pagesRef}
            script={script}
            pages={pages}
            initialPosition={initialPosition}
            onPositionChange={navigation.handlePositionChange}
            selection={foundPhrase}
            onPressItem={openItem}
          />
          {!hasSidePane && <CallingListPanel>{list}</CallingListPanel>}
          {isTablet && (
            <BottomBar style={styles.scrubberBar}>
              <PageScrubber
                scriptFile={scriptFile}
                currentPage={navigation.currentPage}
                onChangePage={navigation.goToPage}
              />
            </BottomBar>
          )}
        </View>
      </View>
      {isSearching && (
        <ScriptSearchSheet
          script={script}
          navigation={navigation}
          onFindPhrase={setFoundPhrase}
          onClose={() => setIsSearching(false)}
        />
      )}
      {detailedItem && (
        <ItemDetailsSheet script={script} item={detailedItem} onClose={() => setDetailedItem(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  pane: {
    width: '40%',
    maxWidth: 340,
    paddingTop: spacing.xs,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  script: { flex: 1 },
  scrubberBar: { flexDirection: 'row', paddingVertical: 0 },
});
