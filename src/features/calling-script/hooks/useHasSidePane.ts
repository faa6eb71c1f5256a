import { useWindowDimensions } from 'react-native';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';

/** A phone in landscape has no height for a panel below the script, so it gets a pane beside it too. */
export function useHasSidePane(): boolean {
  const { width, height } = useWindowDimensions();
  return useIsTablet() || width > height;
}
