import type { PDFDocument, PDFRef } from '@cantoo/pdf-lib';
import type { ImageMark } from '../../src/pdf/compositionTypes';
import { readFile } from '../files';
import type { Matrix } from './contentOperators';

const JPEG_QUALITY = 0.85;

/** Turns an image upright in a unit square whose y points down. */
export const IMAGE_MATRIX: Matrix = [1, 0, 0, -1, 0, 1];

function resampleToDataUrl(bitmap: ImageBitmap, { maxSidePixels, isOpaque }: ImageMark): string {
  const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(bitmap.width * scale));
  canvas.height = Math.max(1, Math.round(bitmap.height * scale));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`cannot allocate a canvas of ${canvas.width} × ${canvas.height}`);
  if (isOpaque) {
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const dataUrl = canvas.toDataURL(isOpaque ? 'image/jpeg' : 'image/png', JPEG_QUALITY);
  // WebKit frees a canvas's memory late unless its size is zero.
  canvas.width = 0;
  return dataUrl;
}

/** Embeds a stored image at print resolution. Given the file itself, pdf-lib would keep every pixel of a 4096 px plan. */
export async function embedImage(output: PDFDocument, mark: ImageMark, signal: AbortSignal): Promise<PDFRef> {
  const bitmap = await createImageBitmap(new Blob([await readFile(mark.filePath, signal)]));
  const dataUrl = resampleToDataUrl(bitmap, mark);
  bitmap.close();
  return (await (mark.isOpaque ? output.embedJpg(dataUrl) : output.embedPng(dataUrl))).ref;
}
