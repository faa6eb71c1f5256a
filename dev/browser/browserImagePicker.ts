import type { ImagePickerAdapter } from '../../src/adapters/imagePicker';
import { browserDocumentPicker } from './browserDocumentPicker';

export const browserImagePicker: ImagePickerAdapter = {
  pickImage: () => browserDocumentPicker.pickDocument(['image/*']),
};
