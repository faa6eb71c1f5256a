import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../shared/constants/theme';

export const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  mainPane: { flex: 1 },
  sideOptions: { width: 400, maxWidth: '55%', borderRightWidth: 1, borderRightColor: colors.border },
  fields: { gap: spacing.lg },
  inlinePreview: { minHeight: 270 },
  sidePreview: { flex: 1, margin: spacing.lg, marginTop: spacing.sm },
  emptyPicker: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
