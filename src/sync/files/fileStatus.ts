import type { FileRecord } from '../../database/fileRecords';

/**
 * The file is on this device with `available`, `uploading` (also while the upload waits) and `refused`.
 * It is not with `downloading` (also while the download waits) and `waitingForUpload` (from another device).
 */
export type FileStatus = 'available' | 'uploading' | 'refused' | 'downloading' | 'waitingForUpload';

export function getFileStatus({ isLocal, isUploaded, refusal }: FileRecord): FileStatus {
  if (!isLocal) return isUploaded ? 'downloading' : 'waitingForUpload';
  if (isUploaded) return 'available';
  return refusal ? 'refused' : 'uploading';
}
