import { i18n } from '../../i18n';
import type { IconName } from '../components/Icon';
import type { Tone } from '../constants/tones';
import type { StoredFile } from '../hooks/useStoredFile';

interface ImageStatus {
  icon: IconName;
  tone: Tone;
  message: string;
}

/** Returns null for an image that needs no remark: one that is on this device and on the server. */
export function describeImageStatus({ status, progress, refusal }: StoredFile): ImageStatus | null {
  const percent = Math.round((progress ?? 0) * 100);
  if (refusal && status === 'refused') {
    return { icon: 'alert-circle', tone: 'danger', message: i18n.t(`images.refusals.${refusal}`) };
  }
  if (status === 'uploading') {
    const message =
      progress === null ? i18n.t('images.uploadQueued') : i18n.t('images.uploading', { percent });
    return { icon: 'cloud-upload-outline', tone: 'neutral', message };
  }
  if (status === 'downloading') {
    const message =
      progress === null ? i18n.t('images.downloadQueued') : i18n.t('images.downloading', { percent });
    return { icon: 'cloud-download-outline', tone: 'neutral', message };
  }
  if (status === 'waitingForUpload') {
    return { icon: 'time-outline', tone: 'warning', message: i18n.t('common.waitingForUpload') };
  }
  return null;
}
