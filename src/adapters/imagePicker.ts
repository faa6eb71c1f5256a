import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { PickedFile } from './documentPicker';

export interface ImagePickerAdapter {
  /** Resolves to null if the user cancels. */
  pickImage(): Promise<Omit<PickedFile, 'name'> | null>;
}

/**
 * The system's picker grants access to the chosen photo alone, so no permission is requested first.
 * On Android 12 and older that request is for access to all storage, which the app does not declare.
 */
export const nativeImagePicker: ImagePickerAdapter = {
  async pickImage() {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      // Below 1 the picker decodes and compresses the image before its size can be checked.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = result.assets?.[0];
    return asset ? { uri: asset.uri, sizeBytes: asset.fileSize ?? null } : null;
  },
};
