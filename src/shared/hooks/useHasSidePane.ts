import { useWindowDimensions } from 'react-native';
import { useIsTablet } from './useIsTablet';

/** A phone in landscape has no height for a panel below its main content, so it gets a pane beside it too. */
export function useHasSidePane(): boolean {
  const { width, height } = useWindowDimensions();
  return useIsTablet() || width > height;
}
