import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../constants/theme';
import { useIsTablet } from '../hooks/useIsTablet';
import { ToastHost } from './ToastHost';

interface SheetFrameProps {
  label: string;
  children: ReactNode;
  /** Called for a tap outside the panel and for Android's back button. */
  onRequestClose: () => void;
  isFullHeight?: boolean;
  isVisible?: boolean;
  onDismiss?: () => void;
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
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onRequestClose}
      onDismiss={onDismiss}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onRequestClose()}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.container,
            isTablet && styles.tabletContainer,
            { paddingTop: insets.top + spacing.md, paddingLeft: insets.left, paddingRight: insets.right },
          ]}
        >
          <View
            style={[styles.panel, isFullHeight && styles.fullHeightPanel, isTablet && styles.tabletPanel]}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.scrim },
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
