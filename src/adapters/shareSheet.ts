import { shareAsync } from 'expo-sharing';

export type SharedMimeType = 'application/pdf' | 'image/png' | 'text/csv';

export interface ShareSheetAdapter {
  /** On a phone the recipient sees the last segment of `uri`, so store the file under `fileName`. */
  share(file: { uri: string; fileName: string; mimeType: SharedMimeType }): Promise<void>;
}

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedMimeType, string> = {
  'application/pdf': 'com.adobe.pdf',
  'image/png': 'public.png',
  'text/csv': 'public.comma-separated-values-text',
};

export const nativeShareSheet: ShareSheetAdapter = {
  share: ({ uri, fileName, mimeType }) =>
    shareAsync(uri, { mimeType, dialogTitle: fileName, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
};
