import { StyleSheet } from 'react-native';
import { colors, CONTENT_MAX_WIDTH, spacing } from '../../../shared/constants/theme';

const SUBJECT_PANE_WIDTH = 340;

export const tracksStyles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  phonePane: { flex: 1 },
  subjectPane: { width: SUBJECT_PANE_WIDTH, borderRightWidth: 1, borderRightColor: colors.border },
  trackPane: { flex: 1, paddingTop: spacing.xs },
  column: { flex: 1, width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
});
