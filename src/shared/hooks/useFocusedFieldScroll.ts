import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { spacing } from '../constants/theme';

/** Takes the field that has focus, again when its size changes, or null when it loses focus. */
type FocusedFieldSetter = (field: View | null) => void;

export const FocusedFieldContext = createContext<FocusedFieldSetter | null>(null);

interface FocusedFieldScroll {
  setFocusedField: FocusedFieldSetter;
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/**
 * Keeps the focused field inside a scroll view that shrinks for the keyboard. iOS does not do so for a
 * multiline field, which is a scroll view itself, and `automaticallyAdjustKeyboardInsets` ignores a pinned footer.
 */
export function useFocusedFieldScroll(): FocusedFieldScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldRef = useRef<View>(null);
  const offsetRef = useRef(0);

  const revealField = useCallback(() => {
    const scrollView = scrollViewRef.current;
    fieldRef.current?.measureInWindow((_x, fieldTop, _width, fieldHeight) => {
      scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
        const hiddenHeight = fieldTop + fieldHeight + spacing.sm - (viewportTop + viewportHeight);
        // A field that is taller than the viewport keeps its top in view.
        const distance = Math.min(hiddenHeight, fieldTop - viewportTop);
        if (distance > 0) scrollView.scrollTo({ y: offsetRef.current + distance, animated: false });
      });
    });
  }, []);

  const setFocusedField = useCallback<FocusedFieldSetter>(
    (field) => {
      fieldRef.current = field;
      revealField();
    },
    [revealField],
  );

  return {
    setFocusedField,
    scrollProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll: (event) => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      },
      onLayout: revealField,
    },
  };
}
