import type { IconName } from '../../shared/components/Icon';
import type { PlanTool } from './hooks/usePlanEditor';

/** In the order of the toolbar. */
export const TOOL_ICONS: Record<PlanTool, IconName> = {
  select: 'move',
  line: 'remove-outline',
  rectangle: 'square-outline',
  arc: 'ellipse-outline',
  text: 'text',
  backdrop: 'image-outline',
};
