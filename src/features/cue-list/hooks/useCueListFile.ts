import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../../adapters/documentPicker';
import { assertCueListSize, parseCueList } from '../../../domain/cueLists/parseCueList';
import type { CueListFile } from '../../../domain/cueLists/types';
import { createId } from '../../../domain/ids';
import { useAdapters } from '../../../shared/hooks/useAdapters';
import { useSession } from '../../../shared/hooks/useSession';
import { describeImportError } from '../importText';

/** Android's providers and mail apps report a CSV file under any of these. */
const CSV_MIME_TYPES = [
  'text/*',
  'text/csv',
  'text/comma-separated-values',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

type CueListFileState =
  | { status: 'idle' | 'reading' }
  | { status: 'failed'; message: string }
  | { status: 'parsed'; fileName: string; file: CueListFile };

/** Picks and parses a cue list. A cancelled picker leaves the state as it is. */
export function useCueListFile(productionId: string): {
  state: CueListFileState;
  pickFile: () => Promise<void>;
} {
  const { t } = useTranslation();
  const { documentPicker, fileStorage } = useAdapters();
  const { files } = useSession();
  const [state, setState] = useState<CueListFileState>({ status: 'idle' });

  async function readPickedFile({ uri, sizeBytes }: PickedFile): Promise<Uint8Array> {
    assertCueListSize(sizeBytes ?? 0);
    const path = `${files.getCacheDirectory(productionId)}/imports/${createId()}`;
    try {
      await fileStorage.copyFromUri(uri, path);
      // Some document providers report no size.
      const copySizeBytes = (await fileStorage.getSize(path)) ?? 0;
      assertCueListSize(copySizeBytes);
      return await fileStorage.readBytes(path, 0, copySizeBytes);
    } finally {
      await fileStorage.deleteFile(path);
    }
  }

  async function pickFile(): Promise<void> {
    try {
      const pickedFile = await documentPicker.pickDocument(CSV_MIME_TYPES);
      if (!pickedFile) return;
      setState({ status: 'reading' });
      const file = parseCueList(await readPickedFile(pickedFile));
      setState({ status: 'parsed', fileName: pickedFile.name, file });
    } catch (error) {
      setState({ status: 'failed', message: describeImportError(t, error) });
    }
  }

  return { state, pickFile };
}
