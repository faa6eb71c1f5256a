import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../shared/constants/theme';

export const cardStyles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusLabel: { flexShrink: 1 },
  invitation: {
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: '#191627',
    borderColor: colors.accentFill,
  },
  invitationRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  invitationButton: { flex: 1, minHeight: 44 },
  rejectedText: { padding: spacing.md, backgroundColor: colors.background, borderRadius: spacing.sm },
});
