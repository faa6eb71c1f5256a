import { StyleSheet } from 'react-native';

export const productionHomeScreenStyles = StyleSheet.create({
  // Wide enough for two columns of rows on a tablet.
  content: { maxWidth: 860 },
});
