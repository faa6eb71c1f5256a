import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../constants/theme';
import { useCanPresentModal } from '../hooks/useCanPresentModal';
import { useIsTablet } from '../hooks/useIsTablet';
import { ToastClearanceContext } from '../hooks/useToastClearance';
import { SheetToastHost } from './ToastHosts';

const FADE_DURATION_MS = 180;

interface SheetFrameProps {
  label: string;
  children: ReactNode;
  /** Called for a tap outside the panel, Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  isFullHeight?: boolean;
  isVisible?: boolean;
  onDismiss?: () => void;
}

function FadingScrim({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(useReducedMotion() ? 1 : 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity]);
  return <Animated.View style={[styles.scrim, fadeStyle]}>{children}</Animated.View>;
}

/** A modal panel: at the bottom of a phone, and centred on a tablet. */
export function SheetFrame({
  label,
  children,
  onRequestClose,
  isFullHeight,
  isVisible = true,
  onDismiss,
}: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const canPresent = useCanPresentModal();

  // `KeyboardAvoidingView` ignores a keyboard that is open when it mounts.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible && canPresent}
      aria-label={label}
      // During a native transition, iOS drops a request to present or dismiss anything else.
      animationType="none"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onRequestClose}
      onDismiss={onDismiss}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView>
        <FadingScrim>
          <View
            aria-hidden
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onRequestClose()}
          />
          <KeyboardAvoidingView
            behavior="padding"
            onAccessibilityEscape={onRequestClose}
            style={[
              styles.container,
              isTablet && styles.tabletContainer,
              { paddingTop: insets.top + spacing.md, paddingLeft: insets.left, paddingRight: insets.right },
            ]}
          >
            <SheetToastHost />
            <View
              style={[styles.panel, isFullHeight && styles.fullHeightPanel, isTablet && styles.tabletPanel]}
            >
              <ToastClearanceContext value={null}>{children}</ToastClearanceContext>
            </View>
          </KeyboardAvoidingView>
        </FadingScrim>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  tabletContainer: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    overflow: 'hidden',
    paddingTop: spacing.xs,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  fullHeightPanel: { flexGrow: 1 },
  tabletPanel: {
    maxHeight: 760,
    marginBottom: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
