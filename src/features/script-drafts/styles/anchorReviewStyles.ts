import { StyleSheet } from 'react-native';
import { colors, CONTENT_MAX_WIDTH, radii, spacing, TOUCH_TARGET } from '../../../shared/constants/theme';

export const styles = StyleSheet.create({
  list: { flex: 1, width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  sectionHeader: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: spacing.xl,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
  },
  rowTexts: { flex: 1, gap: spacing.xs },
  subject: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  subjectQuote: { flex: 1 },
  panes: { flex: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.sm, columnGap: spacing.md },
  panesSideBySide: { flexDirection: 'row' },
  missingSource: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  buttonRow: { flexDirection: 'row', alignItems: 'center' },
  skipButton: { minWidth: 2 * TOUCH_TARGET },
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  mainButton: { flex: 1 },
});
