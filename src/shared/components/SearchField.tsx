import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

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
      containerStyle={styles.field}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            color={colors.textSecondary}
            label={t('charts.search.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: spacing.lg, marginBottom: spacing.sm } });
