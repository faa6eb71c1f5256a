import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/Notice';
import { useSave } from '../hooks/useSave';
import { useSession } from '../hooks/useSession';
import { useStoredFile } from '../hooks/useStoredFile';
import { describeImageStatus } from './imageStatus';

/** Shows a stored image's upload or download until it has ended. */
export function ImageStatusNotice({
  productionId,
  fileKey,
}: {
  productionId: string;
  fileKey: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { files } = useSession();
  const save = useSave();
  const file = useStoredFile(productionId, fileKey);
  const status = describeImageStatus(file);
  if (!status) return null;

  const retryAction = {
    label: t('common.retry'),
    onPress: () => void save(() => files.retryUpload(productionId, fileKey)),
  };
  return <Notice {...status} action={file.refusal === 'storage_quota_exceeded' ? retryAction : undefined} />;
}
