import { Asset } from 'expo-asset';

/** The page built from `pdf-webview/` by `npm run build:webview`. */
export function getPdfPageAsset(): Asset {
  return Asset.fromModule(require('../../assets/generated/pdf-webview.html'));
}
