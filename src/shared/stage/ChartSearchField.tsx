import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../components/IconButton';
import { TextField, type TextFieldProps } from '../components/TextField';
import { colors, spacing } from '../constants/theme';

export function ChartSearchField({
  value,
  onChangeText,
}: Pick<TextFieldProps, 'value' | 'onChangeText'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('charts.search.label')}
      isLabelHidden
      icon="search"
      placeholder={t('charts.search.placeholder')}
      autoCorrect={false}
      returnKeyType="search"
      value={value}
      onChangeText={onChangeText}
      containerStyle={styles.field}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            color={colors.textSecondary}
            label={t('charts.search.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: spacing.lg, marginBottom: spacing.sm } });
