import { useWindowDimensions } from 'react-native';
import { BAR_MAX_FONT_SCALE } from '../constants/theme';

/** Whether the system text is so large that parts which normally share a line need their own. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= BAR_MAX_FONT_SCALE;
}
