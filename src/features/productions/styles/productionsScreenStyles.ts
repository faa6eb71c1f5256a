import { StyleSheet } from 'react-native';
import { CONTENT_MAX_WIDTH, spacing } from '../../../shared/constants/theme';

export const productionsScreenStyles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  emptyList: { flexGrow: 1 },
  notices: { paddingHorizontal: spacing.lg },
  item: { paddingTop: spacing.md },
});
