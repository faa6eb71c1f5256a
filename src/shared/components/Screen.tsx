import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand';
import { colors } from '../constants/theme';
import { ToastClearanceContext, type ToastClearanceStore } from '../hooks/useToastClearance';
import { ScreenToastHost } from './ToastHosts';

/** The root of a screen. Clears the keyboard and the top and side insets; `BottomBar` or `ScrollContent` clears the bottom one. */
export function Screen({
  children,
  backgroundColor = colors.background,
}: {
  children: ReactNode;
  backgroundColor?: string;
}): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const [clearanceStore] = useState<ToastClearanceStore>(() => createStore(() => ({})));
  return (
    // Android needs padding too, because an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { backgroundColor }]}>
      <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <ToastClearanceContext value={clearanceStore}>{children}</ToastClearanceContext>
        <ScreenToastHost clearanceStore={clearanceStore} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
