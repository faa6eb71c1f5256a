import { StyleSheet } from 'react-native';
import { spacing } from '../../../shared/constants/theme';

export const styles = StyleSheet.create({
  sectionTitle: { marginTop: spacing.sm, marginLeft: spacing.xs },
  explanation: { marginHorizontal: spacing.xs },
  newDraftCard: { padding: spacing.md },
  buttonRow: { flexDirection: 'row' },
  mainButton: { flex: 1 },
});
