import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { IconOnlyButton } from './IconOnlyButton';
import { TextField, type TextFieldProps } from './TextField';

type SearchFieldProps = Pick<
  TextFieldProps,
  | 'label'
  | 'placeholder'
  | 'value'
  | 'onChangeText'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'onSubmitEditing'
  | 'containerStyle'
>;

/** Stands above a list, within the screen's margins. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      isLabelHidden
      icon="search"
      autoCorrect={false}
      returnKeyType="search"
      containerStyle={props.containerStyle ?? styles.field}
      trailing={
        props.value !== '' && (
          <IconOnlyButton
            icon="close-circle"
            size={18}
            color={colors.textSecondary}
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: spacing.lg, marginBottom: spacing.sm } });
