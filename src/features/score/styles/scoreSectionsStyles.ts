import { StyleSheet } from 'react-native';
import { CONTENT_MAX_WIDTH, spacing } from '../../../shared/constants/theme';

export const scoreSectionsStyles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
