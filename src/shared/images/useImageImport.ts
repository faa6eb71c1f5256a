import { useEffect, useRef, useState } from 'react';
import { createId } from '../../domain/ids';
import type { Size } from '../../domain/stage/geometry';
import { useAdapters } from '../hooks/useAdapters';
import { useSession } from '../hooks/useSession';
import { usePdfClient } from '../pdf/usePdfClient';
import { toImageImportError, type ImageImportError } from './ImageImportError';
import { copyPickedFile, isPdfFile, prepareImage } from './prepareImage';
import { preparePdfPage } from './preparePdfPage';

const DOCUMENT_MIME_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'image/heif', 'application/pdf'];

type ImageSource = 'photos' | 'files';

/** A stored file that no row refers to yet, and its size in pixels. */
interface ImportedImage extends Size {
  fileKey: string;
}

type ImageImportState =
  | { step: 'idle' | 'preparing' }
  | { step: 'choosingPage'; path: string; pageCount: number; choosePage: (page: number) => void }
  | { step: 'failed'; error: ImageImportError };

export interface ImageImport {
  state: ImageImportState;
  start: (source: ImageSource) => void;
  /** Abandons a running import, or dismisses a failure. */
  reset: () => void;
}

/** Picks an image or a PDF page and stores it. Show its state with `ImageImportProgress`. */
export function useImageImport(
  productionId: string,
  onImported: (image: ImportedImage) => void,
): ImageImport {
  const adapters = useAdapters();
  const { fileStorage, imagePicker, documentPicker } = adapters;
  const { files } = useSession();
  const pdf = usePdfClient();
  const [state, setState] = useState<ImageImportState>({ step: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function requestPage(path: string, pageCount: number, signal: AbortSignal): Promise<number | null> {
    if (signal.aborted) return null;
    const page = await new Promise<number | null>((resolve) => {
      signal.addEventListener('abort', () => resolve(null));
      setState({ step: 'choosingPage', path, pageCount, choosePage: resolve });
    });
    if (page !== null) setState({ step: 'preparing' });
    return page;
  }

  async function importImage(source: ImageSource, signal: AbortSignal): Promise<ImportedImage | null> {
    const pickedFile = await (source === 'photos'
      ? imagePicker.pickImage()
      : documentPicker.pickDocument(DOCUMENT_MIME_TYPES));
    if (!pickedFile || signal.aborted) return null;
    setState({ step: 'preparing' });
    const directory = `${files.getCacheDirectory(productionId)}/imports/${createId()}`;
    const path = `${directory}/source`;
    try {
      await copyPickedFile(fileStorage, pickedFile, path);
      const image = (await isPdfFile(fileStorage, path))
        ? await preparePdfPage(pdf, fileStorage, path, (pageCount) => requestPage(path, pageCount, signal))
        : await prepareImage(adapters, path);
      if (!image || signal.aborted) return null;
      const fileKey = await files.importFile({ productionId, sourcePath: image.path });
      return { fileKey, width: image.width, height: image.height };
    } finally {
      // Both are in the system's cache directory, so a failed deletion does not fail the import.
      await Promise.allSettled([pdf.deleteCache(path), fileStorage.deleteDirectory(directory)]);
    }
  }

  function reset(): void {
    controllerRef.current?.abort();
    setState({ step: 'idle' });
  }

  async function start(source: ImageSource): Promise<void> {
    reset();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      const image = await importImage(source, signal);
      if (signal.aborted) return;
      setState({ step: 'idle' });
      if (image) onImported(image);
    } catch (error) {
      if (!signal.aborted) setState({ step: 'failed', error: toImageImportError(error) });
    }
  }

  return { state, start, reset };
}
