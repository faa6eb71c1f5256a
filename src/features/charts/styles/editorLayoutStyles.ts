import { StyleSheet } from 'react-native';
import { colors, CONTENT_MAX_WIDTH, spacing } from '../../../shared/constants/theme';

export const editorLayoutStyles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  controls: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center', paddingTop: spacing.xs },
  landscapeControls: { flex: 1, justifyContent: 'flex-end' },
  landscapeCanvas: {
    ...StyleSheet.absoluteFill,
    paddingVertical: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  sidePane: {
    width: 320,
    paddingTop: spacing.xs,
    backgroundColor: colors.surface,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
});
