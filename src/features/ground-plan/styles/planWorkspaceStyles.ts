import { StyleSheet } from 'react-native';
import { colors, CONTENT_MAX_WIDTH, spacing } from '../../../shared/constants/theme';

export const styles = StyleSheet.create({
  workspace: { flex: 1 },
  landscapeWorkspace: { flexDirection: 'row' },
  canvasPane: { flex: 1 },
  bottomPane: { maxHeight: '60%' },
  sidePane: { width: 360, maxWidth: '55%', borderLeftWidth: 1, borderLeftColor: colors.border },
  panels: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
