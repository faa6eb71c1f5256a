import { StyleSheet } from 'react-native';
import { colors, CONTENT_MAX_WIDTH, spacing } from '../../../shared/constants/theme';

export const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  phoneOptions: { flex: 1 },
  tabletOptions: { width: 400, borderRightWidth: 1, borderRightColor: colors.border },
  fields: { gap: spacing.lg },
  phonePreview: { height: 270 },
  tabletPreview: { flex: 1, margin: spacing.lg, marginTop: spacing.sm },
  emptyPicker: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
