import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getNativeFile } from './fileStorage';

export interface TranscodeOptions {
  /** Both paths are in file storage, in one directory. */
  sourcePath: string;
  outputPath: string;
  format: 'jpeg' | 'png';
  /** From 0 to 1. Ignored for PNG. */
  quality: number;
  maxSidePixels: number;
}

export interface ImageProcessorAdapter {
  /**
   * Writes the image upright, no larger than `maxSidePixels`, with its transparency and without its
   * metadata. Resolves to the output's size in pixels, and rejects if the source cannot be decoded.
   */
  transcodeImage(options: TranscodeOptions): Promise<{ width: number; height: number }>;
}

export const nativeImageProcessor: ImageProcessorAdapter = {
  async transcodeImage({ sourcePath, outputPath, format, quality, maxSidePixels }) {
    // expo-image downsamples while it decodes. The manipulator would first decode at full size.
    const sourceImage = await Image.loadAsync(getNativeFile(sourcePath).uri, {
      maxWidth: maxSidePixels,
      maxHeight: maxSidePixels,
    });
    const context = ImageManipulator.manipulate(sourceImage);
    try {
      const uprightImage = await context.renderAsync();
      const { uri, width, height } = await uprightImage
        .saveAsync({ format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG, compress: quality })
        .finally(() => uprightImage.release());
      await new File(uri).move(getNativeFile(outputPath), { overwrite: true });
      return { width, height };
    } finally {
      context.release();
      sourceImage.release();
    }
  },
};
