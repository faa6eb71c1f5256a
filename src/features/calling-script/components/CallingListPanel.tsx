import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from '../../../domain/numbers';
import { AppText } from '../../../shared/components/AppText';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { BAR_MAX_FONT_SCALE, colors, radii, spacing } from '../../../shared/constants/theme';
import { useToastClearance } from '../../../shared/hooks/useToastClearance';

/** The list's share of the window's height at each size. */
const HEIGHT_FRACTIONS = [0, 0.2, 0.55];
const INITIAL_SIZE_INDEX = 1;
const SWIPE_DISTANCE = 16;

/** A sheet below the script that is closed, shows a few rows or fills half the screen. It never covers the page. */
export function CallingListPanel({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const [sizeIndex, setSizeIndex] = useState(INITIAL_SIZE_INDEX);
  const reportHeight = useToastClearance();
  const lastSizeIndex = HEIGHT_FRACTIONS.length - 1;
  const resizePanel = (step: number): void => setSizeIndex(clamp(sizeIndex + step, 0, lastSizeIndex));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd((event) => resizePanel(-Math.sign(event.translationY || event.velocityY)));

  return (
    <View onLayout={reportHeight} style={styles.panel}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.grabber} />
          <AppText
            role="heading"
            variant="bodyStrong"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.title}
          >
            {t('callingScript.list.label')}
          </AppText>
          <IconOnlyButton
            icon="chevron-down"
            size={20}
            label={t('callingScript.list.collapse')}
            isDisabled={sizeIndex === 0}
            onPress={() => resizePanel(-1)}
          />
          <IconOnlyButton
            icon="chevron-up"
            size={20}
            label={t('callingScript.list.expand')}
            isDisabled={sizeIndex === lastSizeIndex}
            onPress={() => resizePanel(1)}
          />
        </View>
      </GestureDetector>
      <View style={{ height: height * HEIGHT_FRACTIONS[sizeIndex]! + bottom }}>
        {sizeIndex > 0 && children}
      </View>
    </View>
  );
}

const GRABBER_WIDTH = 36;

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md, paddingRight: spacing.xs },
  grabber: {
    position: 'absolute',
    top: 6,
    left: '50%',
    width: GRABBER_WIDTH,
    height: 4,
    marginLeft: -GRABBER_WIDTH / 2,
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
  },
  title: { flex: 1 },
});
