import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ValidationIssueKind } from '../../../domain/validation/types';
import { AppText } from '../../../shared/components/AppText';
import { RowGroup } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { colors, spacing } from '../../../shared/constants/theme';

export function PassedChecks({ kinds }: { kinds: ValidationIssueKind[] }): ReactElement | null {
  const { t } = useTranslation();
  if (kinds.length === 0) return null;
  return (
    <View style={styles.group}>
      <RowGroup title={t('validation.passedHeading')}>
        {kinds.map((kind) => (
          <View key={kind} style={styles.row}>
            <Icon name="checkmark-circle" size={20} color={colors.success} />
            <AppText style={styles.label}>{t(`validation.checks.${kind}.passed`)}</AppText>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  label: { flex: 1 },
});
