import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { spacing } from '../constants/theme';
import type { ToastClearanceStore } from '../hooks/useToastClearance';
import { registerSheetHost, useHostedToast } from '../utils/toasts';
import { ToastView } from './ToastView';

/** Shows the toast above the bottom controls of the focused screen, while no sheet is open. */
export function ScreenToastHost({
  clearanceStore,
}: {
  clearanceStore: ToastClearanceStore;
}): ReactElement | null {
  const toast = useHostedToast(null);
  const isFocused = useIsFocused();
  const { left, right, bottom } = useSafeAreaInsets();
  const clearance = useStore(clearanceStore, (heights) =>
    Object.values(heights).reduce((sum, height) => sum + height, 0),
  );
  if (!toast || !isFocused) return null;
  return (
    <View style={[styles.screenHost, { left, right, bottom: Math.max(clearance, bottom) }]}>
      <ToastView toast={toast} />
    </View>
  );
}

/** Shows the toast above the panel of the newest sheet, because a native modal covers the screen's host. */
export function SheetToastHost(): ReactElement | null {
  const hostId = useId();
  const toast = useHostedToast(hostId);
  useEffect(() => registerSheetHost(hostId), [hostId]);
  if (!toast) return null;
  return (
    <View style={styles.sheetHost}>
      <ToastView toast={toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  // On a wide screen the toast starts at the left, clear of the tools on the right.
  screenHost: { position: 'absolute', padding: spacing.md, pointerEvents: 'box-none' },
  sheetHost: {
    width: '100%',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
});
