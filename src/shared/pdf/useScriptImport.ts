import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../adapters/documentPicker';
import { addScriptFile, type NewScriptFile } from '../../database/repositories/scriptFiles';
import { createId } from '../../domain/ids';
import { BYTES_PER_MEGABYTE, LIMITS } from '../../domain/limits';
import { getPdfErrorCode, PdfError } from '../../pdf/PdfError';
import { useAdapters } from '../hooks/useAdapters';
import { useSession } from '../hooks/useSession';
import { usePdfClient } from './usePdfClient';

/** The share of the progress bar for copying the file, and again for opening it. */
const STEP_FRACTION = 0.1;

export interface ImportedScript {
  scriptFile: NewScriptFile;
  path: string;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1 over the remaining work. */
  reportProgress: (fraction: number) => void;
}

/** Resolves to whether it saved the script. If it did not, the imported file is deleted. */
type SaveScript = (imported: ImportedScript) => Promise<boolean>;

export interface ScriptImport {
  /** Opens the picker, and resolves to whether a script was saved. */
  importScript: () => Promise<boolean>;
  cancel: () => void;
  /** From 0 to 1, or null when no import is running. */
  progress: number | null;
  /** Why the last import failed, in the user's words. */
  errorMessage: string | null;
}

function assertScriptSize(sizeBytes: number | null): void {
  if (sizeBytes !== null && sizeBytes > LIMITS.scriptBytes) {
    throw new PdfError('too_large', `sizeBytes ${sizeBytes} exceeds ${LIMITS.scriptBytes}`);
  }
}

/** Picks and checks a PDF, then saves it as the production's first script, or passes it to `saveScript`. */
export function useScriptImport(productionId: string, saveScript?: SaveScript): ScriptImport {
  const { t } = useTranslation();
  const { documentPicker } = useAdapters();
  const { store, files } = useSession();
  const pdf = usePdfClient();
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function saveFirstScript({ scriptFile }: ImportedScript): Promise<boolean> {
    await addScriptFile(store, productionId, scriptFile);
    return true;
  }

  /** Returns the key of the copy. */
  async function copyPickedFile(pickedFile: PickedFile): Promise<string> {
    assertScriptSize(pickedFile.sizeBytes);
    const sourcePath = `${files.getCacheDirectory(productionId)}/imports/${createId()}`;
    try {
      await files.storage.copyFromUri(pickedFile.uri, sourcePath);
      // Some document providers report no size.
      assertScriptSize(await files.storage.getSize(sourcePath));
      await pdf.call('repairFonts', { path: sourcePath });
      return await files.importFile({ productionId, sourcePath });
    } finally {
      await files.storage.deleteFile(sourcePath);
    }
  }

  async function importPickedFile(pickedFile: PickedFile, signal: AbortSignal): Promise<boolean> {
    const showProgress = (fraction: number): void => (signal.aborted ? undefined : setProgress(fraction));
    showProgress(0);
    const fileKey = await copyPickedFile(pickedFile);
    const path = files.getPath(productionId, fileKey);
    let isSaved = false;
    try {
      showProgress(STEP_FRACTION);
      const { pageCount, pageLabels } = await pdf.inspect(path, { signal });
      if (signal.aborted) return false;
      showProgress(2 * STEP_FRACTION);
      isSaved = await (saveScript ?? saveFirstScript)({
        scriptFile: { fileKey, fileName: pickedFile.name, pageCount, pageLabels },
        path,
        signal,
        reportProgress: (fraction) => showProgress(2 * STEP_FRACTION + fraction * (1 - 2 * STEP_FRACTION)),
      });
      return isSaved;
    } finally {
      if (!isSaved) await Promise.all([files.discardFile(productionId, fileKey), pdf.deleteCache(path)]);
    }
  }

  async function importScript(): Promise<boolean> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setErrorMessage(null);
    try {
      const pickedFile = await documentPicker.pickDocument(['application/pdf']);
      return pickedFile !== null && (await importPickedFile(pickedFile, signal));
    } catch (error) {
      const code = getPdfErrorCode(error);
      if (signal.aborted || code === 'aborted') return false;
      const limits = {
        megabyteLimit: LIMITS.scriptBytes / BYTES_PER_MEGABYTE,
        pageLimit: LIMITS.scriptPageCount.toLocaleString('en'),
      };
      setErrorMessage(t(`scriptDrafts.importErrors.${code}`, limits));
      return false;
    } finally {
      if (!signal.aborted) setProgress(null);
    }
  }

  function cancel(): void {
    controllerRef.current?.abort();
    setProgress(null);
  }

  return { importScript, cancel, progress, errorMessage };
}
