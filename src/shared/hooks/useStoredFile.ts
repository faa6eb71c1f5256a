import { useStore as useZustandStore } from 'zustand';
import { getFileRecord, type UploadRefusal } from '../../database/fileRecords';
import { FILES_TOPIC } from '../../database/topics';
import { getFileStatus, type FileStatus } from '../../sync/files/fileStatus';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

export interface StoredFile {
  /** `none` if the key is null. */
  status: FileStatus | 'none' | 'loading';
  /** `path` and `uri` are set whenever the file is on this device, which includes `uploading` and `refused`. */
  path: string | null;
  uri: string | null;
  /** From 0 to 1 once an upload or download has begun, and null otherwise. */
  progress: number | null;
  refusal: UploadRefusal | null;
}

const NO_FILE = { path: null, uri: null, refusal: null };

export function useStoredFile(productionId: string, fileKey: string | null): StoredFile {
  const { files } = useSession();
  const progress = useZustandStore(
    files.transferProgress,
    (progressByKey) => progressByKey[fileKey ?? ''] ?? null,
  );
  const file = useLocalQuery({
    key: ['storedFile', fileKey],
    productionId,
    topics: [FILES_TOPIC],
    read: async (store) => {
      if (fileKey === null) return null;
      const record = await getFileRecord(store, { productionId, fileKey });
      const path = record.isLocal ? files.getPath(productionId, fileKey) : null;
      const uri = path === null ? null : await files.storage.getUri(path);
      return { status: getFileStatus(record), path, uri, refusal: record.refusal };
    },
  });
  if (!file) return { ...NO_FILE, status: fileKey === null ? 'none' : 'loading', progress: null };
  return { ...file, progress };
}
