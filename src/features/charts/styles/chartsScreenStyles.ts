import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../shared/constants/theme';

export const GRID_MARGIN = spacing.lg;
export const CARD_GAP = 10;
/** A card's border and padding. */
export const CARD_INSET = spacing.sm + 1;

export const chartsScreenStyles = StyleSheet.create({
  grid: { paddingHorizontal: GRID_MARGIN },
  row: { flexDirection: 'row', gap: CARD_GAP, paddingBottom: CARD_GAP },
  sceneHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  sceneTitle: { flex: 1 },
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  currentCard: { borderColor: colors.accent },
  cardContent: { gap: 6, padding: spacing.sm },
  cardTexts: { gap: 2 },
  cardDetails: { marginRight: spacing.xxl },
  cardMenu: { position: 'absolute', right: -spacing.xs, bottom: -7 },
});
