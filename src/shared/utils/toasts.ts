import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';
import type { UndoHistory } from '../../database/UndoHistory';

const SUCCESS_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export interface Toast {
  message: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'warning' | 'danger' | 'neutral';
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** Oldest first. */
  sheetHostIds: string[];
  isSuspended: boolean;
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  sheetHostIds: [],
  isSuspended: false,
}));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast: null });
}

function startDismissTimer(): void {
  clearTimeout(dismissTimer);
  const { toast, isSuspended } = useToastStore.getState();
  if (!toast || isSuspended) return;
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
  const isBrief = (toast.tone ?? 'success') === 'success' && !toast.action;
  dismissTimer = setTimeout(dismissToast, isBrief ? SUCCESS_DURATION_MS : LONG_DURATION_MS);
}

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  startDismissTimer();
}

/** For a toast whose action undoes the latest step. It closes when `undoHistory` changes, since that step is then another. */
export function showUndoToast(undoHistory: UndoHistory, toast: Toast): void {
  showToast(toast);
  const unsubscribe = undoHistory.subscribe(() => {
    unsubscribe();
    if (useToastStore.getState().toast === toast) dismissToast();
  });
}

/** While suspended, as in show mode, the latest toast is held back until toasts resume. */
export function setToastsSuspended(isSuspended: boolean): void {
  useToastStore.setState({ isSuspended });
  startDismissTimer();
}

/** Returns a function that unregisters the host. */
export function registerSheetHost(hostId: string): () => void {
  useToastStore.setState(({ sheetHostIds }) => ({ sheetHostIds: [...sheetHostIds, hostId] }));
  return () =>
    useToastStore.setState(({ sheetHostIds }) => ({
      sheetHostIds: sheetHostIds.filter((id) => id !== hostId),
    }));
}

/** Returns the toast if the given host is the one to show it. `sheetHostId` is null for a screen's host. */
export function useHostedToast(sheetHostId: string | null): Toast | null {
  return useToastStore(({ toast, sheetHostIds, isSuspended }) =>
    (sheetHostIds.at(-1) ?? null) === sheetHostId && !isSuspended ? toast : null,
  );
}
