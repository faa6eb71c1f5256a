import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../constants/theme';

/** The root of a screen. Clears the keyboard and the top and side insets; `BottomBar` or `ScrollContent` clears the bottom one. */
export function Screen({
  children,
  backgroundColor = colors.background,
}: {
  children: ReactNode;
  backgroundColor?: string;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // Android needs padding too, because an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { backgroundColor, paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
