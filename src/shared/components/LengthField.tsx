import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type KeyboardTypeOptions } from 'react-native';
import { spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import type { LengthInput } from '../hooks/useLengthInput';
import { TextField, type TextFieldProps } from './TextField';

/** Digits on the first layer, with the letters and quotes that `950 cm` and `32' 6"` need. */
export const MEASUREMENT_KEYBOARD_TYPE = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
});

interface LengthFieldProps extends Pick<TextFieldProps, 'label' | 'hint' | 'autoFocus'> {
  input: LengthInput;
}

export function LengthField({ input, ...fieldProps }: LengthFieldProps): ReactElement {
  return (
    <TextField
      {...fieldProps}
      value={input.text}
      error={input.error}
      onChangeText={input.setText}
      onBlur={input.text === '' ? undefined : input.validate}
      keyboardType={MEASUREMENT_KEYBOARD_TYPE}
      returnKeyType="done"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
    />
  );
}

/** Two fields side by side, such as width and depth. Large text stacks them. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.pair, !isStacked && styles.row]}>
      <View style={!isStacked && styles.column}>{children[0]}</View>
      <View style={!isStacked && styles.column}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
