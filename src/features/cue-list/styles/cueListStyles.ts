import { StyleSheet } from 'react-native';
import { CONTENT_MAX_WIDTH } from '../../../shared/constants/theme';

export const cueListStyles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
});
