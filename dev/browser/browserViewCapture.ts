import { captureRef } from 'react-native-view-shot';
import type { ViewCaptureAdapter } from '../../src/adapters/viewCapture';

/** A browser has no temporary files, so the picture is a data URI. */
export const browserViewCapture: ViewCaptureAdapter = {
  capturePng: (view) => captureRef(view, { format: 'png', result: 'data-uri' }),
};
