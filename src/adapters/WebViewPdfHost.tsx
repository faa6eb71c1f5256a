import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PdfHostListener } from './pdfHost';
import { getPdfPageAsset } from './pdfPageAsset';

export function WebViewPdfHost({ listener }: { listener: PdfHostListener }): ReactNode {
  const webViewRef = useRef<WebView>(null);
  const [pageUri, setPageUri] = useState<string | null>(null);

  useEffect(() => {
    // In a release build this only copies the bundled asset to a file.
    getPdfPageAsset()
      .downloadAsync()
      .then(
        (asset) => setPageUri(asset.localUri),
        () => listener.onTerminate(),
      );
  }, [listener]);

  function postMessage(message: string): void {
    webViewRef.current?.injectJavaScript(`window.receiveAppMessage(${JSON.stringify(message)}); true;`);
  }

  if (pageUri === null) return null;
  return (
    <View style={styles.host} aria-hidden>
      <WebView
        ref={webViewRef}
        source={{ uri: pageUri }}
        originWhitelist={['file://*']}
        allowFileAccess
        allowingReadAccessToURL={pageUri}
        onLoad={() => listener.onLoad(postMessage)}
        onMessage={(event) => listener.onMessage(event.nativeEvent.data)}
        onError={() => listener.onTerminate()}
        onContentProcessDidTerminate={() => listener.onTerminate()}
        onRenderProcessGone={() => listener.onTerminate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS suspends a WebView that is outside the window, so this one stays inside it.
  host: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
