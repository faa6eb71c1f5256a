import type { DocumentPickerAdapter } from '../../src/adapters/documentPicker';

export const browserDocumentPicker: DocumentPickerAdapter = {
  pickDocument: (mimeTypes) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = mimeTypes.join(',');
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size } : null);
      };
      input.click();
    }),
};
