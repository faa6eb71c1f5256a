import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toFrameBox, type PageFrame } from '../../domain/anchors/pageCrop';
import type { PageRect } from '../../domain/anchors/anchorLocations';

export interface Highlight {
  id: string;
  rect: PageRect;
  /** #rrggbb. */
  color: string;
  isDashed?: boolean;
  isEmphasized?: boolean;
}

const FILL_ALPHA = '38';

/** Its props are flat, so that a page's other highlights do not render when one changes. */
export const PageHighlight = memo(function PageHighlight({
  id,
  rect,
  color,
  isDashed,
  isEmphasized,
  ...frame
}: Highlight & PageFrame): ReactElement {
  const box = toFrameBox(frame, rect);
  const borderWidth = isEmphasized ? 2 : 1;
  return (
    <View
      testID={`highlight-${id}`}
      style={[
        styles.highlight,
        {
          left: box.left - borderWidth - 0.5,
          top: box.top - borderWidth,
          width: box.width + 2 * borderWidth + 1,
          height: box.height + 2 * borderWidth,
          borderWidth,
          borderColor: color,
          backgroundColor: color + FILL_ALPHA,
        },
        isDashed && styles.dashed,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  highlight: { position: 'absolute', borderRadius: 3, pointerEvents: 'none' },
  dashed: { borderStyle: 'dashed' },
});
