import { StyleSheet } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET } from '../../../shared/constants/theme';

const ROW_HEIGHT = TOUCH_TARGET + 2;
const CARD_HEIGHT = 54;

/** Every tool's panel is a row above a card, so that the stage keeps its size when the tool changes. */
export const panelStyles = StyleSheet.create({
  panel: { gap: 6, paddingHorizontal: spacing.md },
  fill: { flex: 1 },
  row: { height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  buttonRow: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  card: {
    height: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  cardButtons: { flexDirection: 'row' },
  wingTray: {
    flex: 1,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.md,
  },
  trailingWingTray: { flexDirection: 'row-reverse' },
  trayLabel: { paddingHorizontal: spacing.sm },
  trayItems: { flexGrow: 0 },
});
