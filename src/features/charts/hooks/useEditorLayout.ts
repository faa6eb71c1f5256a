import { useWindowDimensions } from 'react-native';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';

type EditorLayoutName = 'portrait' | 'landscape' | 'tablet';

export function useEditorLayout(): EditorLayoutName {
  const { width, height } = useWindowDimensions();
  if (useIsTablet()) return 'tablet';
  return width > height ? 'landscape' : 'portrait';
}
