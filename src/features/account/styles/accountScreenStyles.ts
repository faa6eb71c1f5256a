import { StyleSheet } from 'react-native';
import { spacing } from '../../../shared/constants/theme';

export const accountScreenStyles = StyleSheet.create({
  profile: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
  name: { marginTop: spacing.sm },
  email: { maxWidth: '100%' },
});
