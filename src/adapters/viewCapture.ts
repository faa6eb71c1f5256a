import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface ViewCaptureAdapter {
  /** Returns the URI of a temporary PNG of `view`, which must be mounted and not collapsable. */
  capturePng(view: View): Promise<string>;
}

export const nativeViewCapture: ViewCaptureAdapter = {
  async capturePng(view) {
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // iOS returns a path, and Android a URI.
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
