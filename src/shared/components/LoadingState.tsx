import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, CONTENT_MAX_WIDTH, radii, spacing } from '../constants/theme';

const ROW_OPACITIES = [1, 0.7, 0.4];

/** A skeleton of three rows. */
export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {ROW_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.row, { opacity }]}>
          <View style={styles.tile} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderRadius: radii.lg,
  },
  tile: { width: 40, height: 40, backgroundColor: colors.raised, borderRadius: radii.sm },
  line: { width: '55%', height: 14, backgroundColor: colors.raised, borderRadius: radii.sm },
});
