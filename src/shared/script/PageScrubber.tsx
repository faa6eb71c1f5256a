import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getPageLabel } from '../../domain/anchors/pageLabels';
import type { ScriptFile } from '../../domain/entities';
import { clamp } from '../../domain/numbers';
import { AppText } from '../components/AppText';
import { IconOnlyButton } from '../components/IconOnlyButton';
import { colors, radii, spacing, TOUCH_TARGET } from '../constants/theme';
import { getPageName } from './scriptText';

const THUMB_WIDTH = 44;
const BUBBLE_WIDTH = 132;

interface PageScrubberProps {
  scriptFile: ScriptFile;
  currentPage: number;
  onChangePage: (page: number) => void;
}

/** A slider through the pages, between Previous and Next. The script moves when the finger lifts. */
export const PageScrubber = memo(function PageScrubber({
  scriptFile,
  currentPage,
  onChangePage,
}: PageScrubberProps): ReactElement {
  const { t } = useTranslation();
  const [trackWidth, setTrackWidth] = useState(0);
  const [draggedPage, setDraggedPage] = useState<number | null>(null);
  const { pageCount } = scriptFile;
  const travel = Math.max(1, trackWidth - THUMB_WIDTH);
  const getPageAt = (x: number): number =>
    1 + Math.round(clamp((x - THUMB_WIDTH / 2) / travel, 0, 1) * (pageCount - 1));
  const stepPage = (step: number): void => onChangePage(clamp(currentPage + step, 1, pageCount));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onUpdate((event) => setDraggedPage(getPageAt(event.x)))
    .onEnd((event, isSuccess) => isSuccess && onChangePage(getPageAt(event.x)))
    .onFinalize(() => setDraggedPage(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((event, isSuccess) => isSuccess && onChangePage(getPageAt(event.x)));

  const page = draggedPage ?? currentPage;
  const thumbLeft = (travel * (page - 1)) / Math.max(1, pageCount - 1);
  return (
    <View style={styles.scrubber}>
      <IconOnlyButton
        icon="chevron-up"
        label={t('script.scrubber.previous')}
        isDisabled={currentPage <= 1}
        onPress={() => stepPage(-1)}
      />
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('script.scrubber.label')}
          aria-valuemin={1}
          aria-valuemax={pageCount}
          aria-valuenow={page}
          aria-valuetext={getPageName(t, scriptFile, page)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={(event) => stepPage(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
          style={styles.slider}
        >
          <View style={styles.track}>
            <View style={[styles.fill, { width: thumbLeft + THUMB_WIDTH / 2 }]} />
          </View>
          <View style={[styles.thumb, { left: thumbLeft }]}>
            <AppText
              variant="caption"
              color={colors.textOnAccent}
              isTabular
              numberOfLines={1}
              maxFontSizeMultiplier={1}
            >
              {getPageLabel(scriptFile, page)}
            </AppText>
          </View>
          {draggedPage !== null && (
            <View style={[styles.bubble, { left: thumbLeft + (THUMB_WIDTH - BUBBLE_WIDTH) / 2 }]}>
              <AppText variant="header" isCentered isTabular numberOfLines={1}>
                {getPageName(t, scriptFile, page)}
              </AppText>
            </View>
          )}
        </View>
      </GestureDetector>
      <IconOnlyButton
        icon="chevron-down"
        label={t('script.scrubber.next')}
        isDisabled={currentPage >= pageCount}
        onPress={() => stepPage(1)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  scrubber: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  track: { height: 4, borderRadius: radii.round, backgroundColor: colors.borderStrong },
  fill: { height: 4, borderRadius: radii.round, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_WIDTH,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentFill,
  },
  bubble: {
    position: 'absolute',
    bottom: TOUCH_TARGET + spacing.lg,
    width: BUBBLE_WIDTH,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
});
