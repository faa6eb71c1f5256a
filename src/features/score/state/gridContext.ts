import type { SharedValue } from 'react-native-reanimated';
import { createRequiredContext } from '../../../shared/utils/createRequiredContext';
import type { GridMetrics } from '../utils/scoreLayout';

interface GridGeometry extends GridMetrics {
  viewportWidth: number;
  scrollX: SharedValue<number>;
}

export const [GridContext, useGridGeometry] = createRequiredContext<GridGeometry>('GridContext');
