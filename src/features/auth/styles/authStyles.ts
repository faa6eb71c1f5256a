import { StyleSheet } from 'react-native';
import { spacing } from '../../../shared/constants/theme';

export const authStyles = StyleSheet.create({
  form: { maxWidth: 440, gap: spacing.lg, paddingHorizontal: spacing.xl },
  centeredForm: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  brand: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.lg },
  logo: { width: 72, height: 72 },
  signUpPrompt: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
