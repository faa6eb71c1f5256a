import type { ImageProcessorAdapter } from '../../src/adapters/imageProcessor';
import { readBlob, writeBlob } from './browserFileStorage';

export const browserImageProcessor: ImageProcessorAdapter = {
  async transcodeImage({ sourcePath, outputPath, format, quality, maxSidePixels }) {
    const bitmap = await createImageBitmap(await readBlob(sourcePath), { imageOrientation: 'from-image' });
    const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d')!;
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    await writeBlob(outputPath, await canvas.convertToBlob({ type: `image/${format}`, quality }));
    return { width, height };
  },
};
