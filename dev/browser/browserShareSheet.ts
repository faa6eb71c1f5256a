import type { ShareSheetAdapter } from '../../src/adapters/shareSheet';

/** Downloads the file. */
export const browserShareSheet: ShareSheetAdapter = {
  async share({ uri, fileName, mimeType }) {
    // A copy, because the caller may delete its file as soon as this call resolves.
    const blob = new Blob([await (await fetch(uri)).blob()], { type: mimeType });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = fileName;
    link.click();
  },
};
