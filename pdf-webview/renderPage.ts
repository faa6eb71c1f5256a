import { decodeBase64 } from '../src/pdf/byteStrings';
import type { PageImageRequest, PageVariant, PdfMethods } from '../src/pdf/protocol';
import { colors } from '../src/shared/constants/theme';
import { writeFile } from './files';
import { drawPage } from './pageCanvas';

const JPEG_QUALITY = 0.85;

/** Fills blended over the white page in order. Blending, unlike a background colour, works on scans too. */
const VARIANT_FILLS: Record<PageVariant, [GlobalCompositeOperation, color: string][]> = {
  white: [],
  paper: [['multiply', colors.paper]],
  dark: [
    ['saturation', 'black'],
    ['difference', 'white'],
    ['multiply', colors.paper],
  ],
};

export function renderPageToJpeg(request: PageImageRequest): Promise<Uint8Array> {
  return drawPage(request, (context) => {
    for (const [operation, color] of VARIANT_FILLS[request.variant]) {
      context.globalCompositeOperation = operation;
      context.fillStyle = color;
      context.fillRect(0, 0, context.canvas.width, context.canvas.height);
    }
    // toBlob waits for idle time, which can take seconds in a hidden page.
    const dataUrl = context.canvas.toDataURL('image/jpeg', JPEG_QUALITY);
    return decodeBase64(dataUrl.slice(dataUrl.indexOf(',') + 1));
  });
}

export async function renderPage({
  outputPath,
  ...request
}: PdfMethods['renderPage']['params']): Promise<null> {
  await writeFile(outputPath, [await renderPageToJpeg(request)]);
  return null;
}
