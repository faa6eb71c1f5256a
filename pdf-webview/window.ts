declare global {
  interface Window {
    /** Injected by react-native-webview. */
    ReactNativeWebView: { postMessage(message: string): void };
    /** Called by the app through `injectJavaScript`. */
    receiveAppMessage(message: string): void;
  }
}

export {};
