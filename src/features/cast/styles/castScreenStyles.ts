import { StyleSheet } from 'react-native';
import { colors } from '../../../shared/constants/theme';

export const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  divider: { width: 1, backgroundColor: colors.border },
});
