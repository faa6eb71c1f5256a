import { StyleSheet } from 'react-native';
import { colors, CONTENT_MAX_WIDTH, spacing } from '../../../shared/constants/theme';

export const editorLayoutStyles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  controls: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  controlPane: { width: 350, borderRightWidth: 1, borderRightColor: colors.border },
  paneControls: { flex: 1, justifyContent: 'flex-end' },
  sidePane: {
    width: 320,
    paddingTop: spacing.xs,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
});
