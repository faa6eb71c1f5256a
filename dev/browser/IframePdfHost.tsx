import type { ReactNode, SyntheticEvent } from 'react';
import type { PdfHostListener } from '../../src/adapters/pdfHost';
import { getPdfPageAsset } from '../../src/adapters/pdfPageAsset';
import type {} from '../../pdf-webview/window';

/** Runs the phone's PDF page in an iframe, with the bridge object that react-native-webview would inject. */
export function IframePdfHost({ listener }: { listener: PdfHostListener }): ReactNode {
  function connectFrame(event: SyntheticEvent<HTMLIFrameElement>): void {
    const frameWindow = event.currentTarget.contentWindow;
    if (!frameWindow) return listener.onTerminate();
    // Delivery is asynchronous in both directions, as on a phone.
    const { port1: appPort, port2: framePort } = new MessageChannel();
    appPort.onmessage = ({ data }: MessageEvent<string>) => listener.onMessage(data);
    framePort.onmessage = ({ data }: MessageEvent<string>) => frameWindow.receiveAppMessage(data);
    frameWindow.ReactNativeWebView = { postMessage: (message) => framePort.postMessage(message) };
    listener.onLoad((message) => appPort.postMessage(message));
  }

  return (
    <iframe
      title="PDF engine"
      src={getPdfPageAsset().uri}
      onLoad={connectFrame}
      style={{ position: 'absolute', top: 0, width: 1, height: 1, border: 0, visibility: 'hidden' }}
    />
  );
}
