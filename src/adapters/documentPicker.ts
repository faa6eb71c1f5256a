import { getDocumentAsync } from 'expo-document-picker';

export interface PickedFile {
  /** Readable through `FileStorageAdapter.copyFromUri`. */
  uri: string;
  name: string;
  /** Null if the provider does not report it. */
  sizeBytes: number | null;
}

export interface DocumentPickerAdapter {
  /** Resolves to null if the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedFile | null>;
}

export const nativeDocumentPicker: DocumentPickerAdapter = {
  async pickDocument(mimeTypes) {
    const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? null } : null;
  },
};
