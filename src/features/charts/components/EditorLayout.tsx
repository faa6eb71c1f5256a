import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useEditorLayout } from '../hooks/useEditorLayout';
import { editorLayoutStyles as styles } from '../styles/editorLayoutStyles';

/** The window width from which a tablet has room for the side pane. */
const SIDE_PANE_MIN_WIDTH = 1000;

interface EditorLayoutProps {
  header: ReactNode;
  links?: ReactNode;
  canvas: ReactNode;
  controls: ReactNode;
  modeBar: ReactNode;
  sidePane?: ReactNode;
}

export function EditorLayout({
  header,
  links,
  canvas,
  controls,
  modeBar,
  sidePane,
}: EditorLayoutProps): ReactElement {
  const layout = useEditorLayout();
  const hasSidePane = useWindowDimensions().width >= SIDE_PANE_MIN_WIDTH && layout === 'tablet' && sidePane;
  if (layout === 'landscape') {
    return (
      <View style={styles.columns}>
        <View style={styles.controlPane}>
          {header}
          {links}
          <View style={styles.paneControls}>{controls}</View>
          {modeBar}
        </View>
        {canvas}
      </View>
    );
  }
  return (
    <>
      {header}
      <View style={styles.columns}>
        <View style={styles.main}>
          {links}
          {canvas}
          <View style={styles.controls}>{controls}</View>
        </View>
        {hasSidePane ? <View style={styles.sidePane}>{sidePane}</View> : null}
      </View>
      {modeBar}
    </>
  );
}
