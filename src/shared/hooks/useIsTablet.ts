import { useWindowDimensions } from 'react-native';
import { TABLET_MIN_WIDTH } from '../constants/theme';

/** A phone in landscape is wide enough for side panes, but not tall enough. */
const TABLET_MIN_HEIGHT = 500;

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= TABLET_MIN_WIDTH && height >= TABLET_MIN_HEIGHT;
}
