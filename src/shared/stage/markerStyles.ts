import { StyleSheet } from 'react-native';

export const markerStyles = StyleSheet.create({
  /** A point that a marker's parts are drawn around. Android skips the children of a view with no size. */
  origin: { position: 'absolute', left: 0, top: 0, width: 1, height: 1, transformOrigin: 'left top' },
});
