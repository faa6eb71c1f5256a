import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_MAX_WIDTH, spacing } from '../constants/theme';
import { FocusedFieldContext, useFocusedFieldScroll } from '../hooks/useFocusedFieldScroll';

/** A scrolling column with the standard margins, centred on a tablet. */
export function ScrollContent({
  contentContainerStyle,
  children,
}: Pick<ScrollViewProps, 'contentContainerStyle' | 'children'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { scrollProps, setFocusedField } = useFocusedFieldScroll();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + bottom }, contentContainerStyle]}
    >
      <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
