import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getScriptOffset, type ScriptSelection } from '../../../domain/anchors/anchorLocations';
import type { PlacedCue } from '../../../domain/cues/callingOrder';
import { buildCalls, findCallIndex } from '../../../domain/cues/calls';
import { HeaderBar } from '../../../shared/components/HeaderBar';
import { Screen } from '../../../shared/components/Screen';
import { useBackHandler } from '../../../shared/hooks/useBackHandler';
import { useConfirm } from '../../../shared/hooks/useConfirm';
import { useSettingWriter } from '../../../shared/hooks/useSetting';
import { useStableCallback } from '../../../shared/hooks/useStableCallback';
import type { OpenScript } from '../../../shared/script/openScript';
import { ScriptPages, type ScriptPagesHandle } from '../../../shared/script/ScriptPages';
import { getPageName } from '../../../shared/script/scriptText';
import { useNearbyAnnotations } from '../../../shared/script/useNearbyAnnotations';
import { START_POSITION } from '../../../shared/script/useScriptNavigation';
import type { ScrollPosition } from '../../../shared/script/useScriptScroll';
import { useHasSidePane } from '../../../shared/hooks/useHasSidePane';
import { useShowProgress } from '../hooks/useShowProgress';
import { useShowRun, type ShowState } from '../hooks/useShowRun';
import { JumpSheet } from './JumpSheet';
import { SHOW_COLORS } from './showColors';
import { LockLabel, ShowControls } from './ShowControls';
import { ShowPanel } from './ShowPanel';

export const SHOW_BRIGHTNESS_KEY = 'showBrightness';

const BRIGHTNESS_LEVELS = [1, 0.75, 0.5, 0.3];
/** The go word sits low in the view, because the caller follows the lines that lead up to it. */
const CUE_VIEW_FRACTION = 0.62;
const PREFETCHED_CALL_COUNT = 4;

interface ShowModeProps {
  script: OpenScript;
  initialState: ShowState;
  initialBrightness: number;
}

function getCuePosition(location: ScriptSelection): ScrollPosition {
  return { scriptOffset: getScriptOffset(location), viewFraction: CUE_VIEW_FRACTION };
}

function getInitialScrollPosition({ position, nearbyCues }: ShowState): ScrollPosition {
  const calls = buildCalls(nearbyCues.cues);
  const call = calls[findCallIndex(calls, position)] ?? calls.at(-1);
  return call ? getCuePosition(call.location) : START_POSITION;
}

export function ShowMode({ script, initialState, initialBrightness }: ShowModeProps): ReactElement {
  const { t } = useTranslation();
  const { productionId, scriptFile } = script;
  const navigation = useNavigation();
  const hasSidePane = useHasSidePane();
  const pagesRef = useRef<ScriptPagesHandle>(null);
  const [initialScrollPosition] = useState(() => getInitialScrollPosition(initialState));
  const [currentPage, setCurrentPage] = useState(Math.floor(initialScrollPosition.scriptOffset));
  const handlePositionChange = useStableCallback(({ scriptOffset }: ScrollPosition) =>
    setCurrentPage(Math.floor(scriptOffset)),
  );
  const annotations = useNearbyAnnotations(script, currentPage);
  const run = useShowRun(script, {
    initialState,
    duplicateKeys: annotations.duplicateKeys,
    showLocation: (location) => pagesRef.current?.scrollToPosition(getCuePosition(location)),
  });
  const { calls, callIndex } = run;
  const progress = useShowProgress(script, run, annotations.isLoaded);
  const [isJumping, setIsJumping] = useState(false);
  const [brightness, setBrightness] = useState(initialBrightness);
  const writeBrightness = useSettingWriter<number>(productionId, SHOW_BRIGHTNESS_KEY);

  // Android's back gesture starts at the screen's edge, where a hand rests during a show.
  const confirm = useConfirm();
  useBackHandler(true, async () => {
    const isConfirmed = await confirm({
      title: t('callingScript.show.exitTitle'),
      message: t('callingScript.show.exitMessage'),
      confirmLabel: t('callingScript.show.exit'),
    });
    if (isConfirmed) navigation.goBack();
  });

  const cycleBrightness = useStableCallback(() => {
    const nextBrightness = BRIGHTNESS_LEVELS.find((level) => level < brightness) ?? 1;
    setBrightness(nextBrightness);
    writeBrightness(nextBrightness);
  });
  const openJumpSheet = useStableCallback(() => setIsJumping(true));

  function jumpToCue(cue: PlacedCue | null): void {
    setIsJumping(false);
    void run.jumpToCue(cue);
  }

  const upcomingPages = calls
    .slice(callIndex + 1, callIndex + 1 + PREFETCHED_CALL_COUNT)
    .flatMap(({ location: { page } }) => [page, page - 1, page + 1]);
  return (
    <View style={styles.fill}>
      <Screen backgroundColor={SHOW_COLORS.background}>
        <HeaderBar
          title={getPageName(t, scriptFile, currentPage)}
          subtitle={progress ? t('callingScript.show.progress', progress) : undefined}
          left={<LockLabel />}
          right={<ShowControls brightness={brightness} onDim={cycleBrightness} onJump={openJumpSheet} />}
        />
        <View style={[styles.fill, hasSidePane && styles.row]}>
          <ScriptPages
            ref={pagesRef}
            script={script}
            pages={annotations.pages}
            isShowMode
            initialPosition={initialScrollPosition}
            onPositionChange={handlePositionChange}
            upcomingPages={upcomingPages}
            emphasizedCueId={calls[callIndex]?.cues[0].id}
          />
          <ShowPanel scriptFile={scriptFile} run={run} currentPage={currentPage} isSidePane={hasSidePane} />
        </View>
        {isJumping && (
          <JumpSheet
            script={script}
            onJump={jumpToCue}
            onRestart={() => jumpToCue(null)}
            onClose={() => setIsJumping(false)}
          />
        )}
      </Screen>
      <View testID="show-dimmer" style={[styles.dimmer, { opacity: 1 - brightness }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  dimmer: { position: 'absolute', inset: 0, pointerEvents: 'none', backgroundColor: SHOW_COLORS.background },
});
