import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from '../../../domain/numbers';
import { useToastClearance } from '../../../shared/hooks/useToastClearance';
import { useEditorLayout } from '../hooks/useEditorLayout';
import { editorLayoutStyles as styles } from '../styles/editorLayoutStyles';

/** The window width from which a tablet has room for the side pane. */
const SIDE_PANE_MIN_WIDTH = 1000;
/** The controls beside the stage on a phone in landscape. */
const LANDSCAPE_BAR = { widthFraction: 0.46, minWidth: 350, maxWidth: 400 };

interface EditorLayoutProps {
  header: ReactNode;
  links?: ReactNode;
  canvas: ReactNode;
  controls: ReactNode;
  modeBar: ReactNode;
  sidePane?: ReactNode;
}

/** Every layout is the same tree under different styles, so that turning the device closes no sheet. */
export function EditorLayout({
  header,
  links,
  canvas,
  controls,
  modeBar,
  sidePane,
}: EditorLayoutProps): ReactElement {
  const layout = useEditorLayout();
  const { bottom } = useSafeAreaInsets();
  const reportControlsHeight = useToastClearance();
  const isLandscape = layout === 'landscape';
  const { width } = useWindowDimensions();
  const hasSidePane = width >= SIDE_PANE_MIN_WIDTH && layout === 'tablet';
  const barWidth = clamp(width * LANDSCAPE_BAR.widthFraction, LANDSCAPE_BAR.minWidth, LANDSCAPE_BAR.maxWidth);
  const barStyle = isLandscape && { width: barWidth };
  return (
    <View style={styles.columns}>
      <View style={styles.main}>
        <View style={barStyle}>
          {header}
          {links}
        </View>
        <View style={isLandscape ? [styles.landscapeCanvas, { left: barWidth, bottom }] : styles.main}>
          {canvas}
        </View>
        <View style={[barStyle, isLandscape && styles.landscapeControls]}>
          <View style={styles.controls} onLayout={reportControlsHeight}>
            {controls}
          </View>
          {modeBar}
        </View>
      </View>
      {hasSidePane && sidePane ? <View style={styles.sidePane}>{sidePane}</View> : null}
    </View>
  );
}
