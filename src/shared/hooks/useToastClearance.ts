import { createContext, useContext, useEffect, useId } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { StoreApi } from 'zustand';

/** The heights of the controls that are stacked at the bottom of one screen, by component id. */
export type ToastClearanceStore = StoreApi<Record<string, number>>;

export const ToastClearanceContext = createContext<ToastClearanceStore | null>(null);

/** Returns the `onLayout` of controls at the bottom of a screen, which keeps toasts above them. */
export function useToastClearance(): (event: LayoutChangeEvent) => void {
  const store = useContext(ToastClearanceContext);
  const id = useId();
  useEffect(() => () => store?.setState({ [id]: 0 }), [store, id]);
  return (event) => store?.setState({ [id]: event.nativeEvent.layout.height });
}
