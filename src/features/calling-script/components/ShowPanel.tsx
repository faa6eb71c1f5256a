import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getPageLabel } from '../../../domain/anchors/pageLabels';
import type { ScriptFile } from '../../../domain/entities';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { colors, spacing } from '../../../shared/constants/theme';
import { useStableCallback } from '../../../shared/hooks/useStableCallback';
import type { ShowRun } from '../hooks/useShowRun';
import { FlagLine } from './FlagLine';
import { LaterCalls } from './LaterCalls';
import { NextCall } from './NextCall';
import { SHOW_COLORS } from './showColors';
import { StepButtons } from './StepButtons';

const LATER_CALL_COUNT = 8;
/** The panel keeps this height for most calls, so that the page above it stays still. */
const CALL_MIN_HEIGHT = 112;

interface ShowPanelProps {
  scriptFile: ScriptFile;
  run: ShowRun;
  currentPage: number;
  isSidePane: boolean;
}

/** The next call, above Back and Next. The buttons never move, whatever the call's size. */
export function ShowPanel({
  scriptFile,
  run: { calls, callIndex, openingAutoFollows, goToCall, jumpToCue },
  currentPage,
  isSidePane,
}: ShowPanelProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const call = calls[callIndex];
  const stepCall = useStableCallback((step: number) => goToCall(callIndex + step));

  function renderCall(): ReactElement {
    if (call) {
      const { page } = call.location;
      const pageHint =
        page === currentPage
          ? null
          : t('callingScript.show.onOtherPage', { label: getPageLabel(scriptFile, page) });
      return (
        <NextCall
          call={call}
          followingCall={calls[callIndex + 1]}
          pageHint={pageHint}
          onPress={() => goToCall(callIndex)}
        />
      );
    }
    return (
      <View>
        <AppText variant="title" aria-live="polite">
          {t(calls.length > 0 ? 'callingScript.show.endTitle' : 'callingScript.show.emptyTitle')}
        </AppText>
        <AppText variant="secondary">
          {t(calls.length > 0 ? 'callingScript.show.endMessage' : 'callingScript.show.emptyMessage')}
        </AppText>
        {calls.length > 0 && (
          <Button
            variant="plain"
            icon="refresh"
            label={t('callingScript.show.restart')}
            onPress={() => jumpToCue(null)}
            style={styles.restartButton}
          />
        )}
      </View>
    );
  }

  return (
    <View
      style={[
        styles.panel,
        isSidePane ? styles.sidePanel : styles.bottomPanel,
        { paddingBottom: bottom + spacing.md },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.call, isSidePane && styles.sideCall]}
      >
        {openingAutoFollows.length > 0 && (
          <View style={styles.opening}>
            <FlagLine label={t('callingScript.show.opening')} cues={openingAutoFollows} />
          </View>
        )}
        {renderCall()}
        {isSidePane && (
          <LaterCalls
            scriptFile={scriptFile}
            calls={calls.slice(callIndex + 2, callIndex + 2 + LATER_CALL_COUNT)}
          />
        )}
      </ScrollView>
      <StepButtons canGoBack={callIndex > 0} canGoNext={call !== undefined} onStep={stepCall} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.md, borderColor: colors.border, backgroundColor: SHOW_COLORS.panel },
  bottomPanel: { maxHeight: '50%', borderTopWidth: 1 },
  sidePanel: { width: '38%', maxWidth: 380, borderLeftWidth: 1 },
  call: { flexGrow: 1, minHeight: CALL_MIN_HEIGHT, justifyContent: 'flex-end', paddingVertical: spacing.md },
  sideCall: { justifyContent: 'flex-start', gap: spacing.lg },
  opening: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  restartButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
