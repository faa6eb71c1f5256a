import { useContext, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { countCodePoints, truncateInsertion } from '../../domain/text';
import { colors, MAX_FONT_SCALE, fonts, radii, spacing } from '../constants/theme';
import { FocusedFieldContext } from '../hooks/useFocusedFieldScroll';
import { AppText } from './AppText';
import { InlineError } from './InlineError';
import { Icon, type IconName } from './Icon';

/** The fraction of `maxCodePoints` from which the counter shows. */
const COUNTER_THRESHOLD = 0.9;

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'onChangeText' | 'value'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Keeps the label for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  /** Replaces `maxLength`, which counts UTF-16 units. */
  maxCodePoints?: number;
  icon?: IconName;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  value,
  onChangeText,
  isLabelHidden,
  error,
  hint,
  maxCodePoints,
  icon,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  const length = countCodePoints(value);
  const hasCounter = maxCodePoints !== undefined && length >= maxCodePoints * COUNTER_THRESHOLD;
  return (
    <View
      ref={fieldRef}
      onLayout={() => isFocused && setFocusedField?.(fieldRef.current)}
      style={[styles.field, containerStyle]}
    >
      {!isLabelHidden && (
        <AppText variant="overline" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, error ? styles.invalidBox : null]}>
        {icon && <Icon name={icon} size={18} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          disableFullscreenUI
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          value={value}
          onChangeText={(text) => onChangeText(truncateInsertion(value, text, maxCodePoints ?? Infinity))}
          onFocus={(event) => {
            setIsFocused(true);
            setFocusedField?.(fieldRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            setFocusedField?.(null);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        />
        {hasCounter && (
          <AppText variant="caption" isTabular style={styles.counter}>{`${length}/${maxCodePoints}`}</AppText>
        )}
        {trailing}
      </View>
      {error ? <InlineError message={error} /> : hint ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // The limit keeps the caret of a long text above the keyboard.
  multilineInput: { minHeight: 104, maxHeight: 180, paddingTop: spacing.md, textAlignVertical: 'top' },
  counter: { marginRight: spacing.md },
});
