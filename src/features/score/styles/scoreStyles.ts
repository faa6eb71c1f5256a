import { StyleSheet } from 'react-native';

export const scoreStyles = StyleSheet.create({
  workspace: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
});
