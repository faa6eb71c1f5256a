import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScriptFile } from '../../../domain/entities';
import { Card } from '../../../shared/components/Card';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { Notice } from '../../../shared/components/Notice';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { spacing } from '../../../shared/constants/theme';
import { useSave } from '../../../shared/hooks/useSave';
import { useSession } from '../../../shared/hooks/useSession';
import { useStoredFile } from '../../../shared/hooks/useStoredFile';
import { DraftHeading } from './DraftHeading';

const TRANSFER_ICONS = {
  uploading: 'cloud-upload-outline',
  downloading: 'cloud-download-outline',
  waitingForUpload: 'hourglass-outline',
} as const;

const DATE_FORMAT = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
} as const;

interface DraftCardProps {
  productionId: string;
  scriptFile: ScriptFile;
  onOpenMenu?: () => void;
}

/** A stored draft, and the state of its PDF unless that is both here and on the server. */
export function DraftCard({ productionId, scriptFile, onOpenMenu }: DraftCardProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useSession();
  const save = useSave();
  const { fileKey, fileName, pageCount, uploadedAt } = scriptFile;
  const { status, path, progress, refusal } = useStoredFile(productionId, fileKey);
  const isTransferring = status === 'uploading' || status === 'downloading' || status === 'waitingForUpload';
  const retryAction = {
    label: t('common.retry'),
    onPress: () => save(() => files.retryUpload(productionId, fileKey)),
  };

  return (
    <Card style={styles.card}>
      <DraftHeading
        path={path}
        fileName={fileName}
        details={`${t('scriptDrafts.pageCount', { count: pageCount })}\n${new Date(uploadedAt).toLocaleString(undefined, DATE_FORMAT)}`}
        trailing={
          onOpenMenu && (
            <IconOnlyButton
              icon="ellipsis-horizontal"
              label={t('scriptDrafts.openMenu', { fileName })}
              onPress={onOpenMenu}
            />
          )
        }
      />
      {isTransferring && (
        <Notice icon={TRANSFER_ICONS[status]} message={t(`scriptDrafts.transfers.${status}`)} />
      )}
      {isTransferring && progress !== null && (
        <ProgressBar label={t(`scriptDrafts.transfers.${status}`)} fraction={progress} />
      )}
      {status === 'refused' && refusal && (
        <Notice
          icon="alert-circle"
          tone="danger"
          message={t(`scriptDrafts.refusals.${refusal}`)}
          action={refusal === 'storage_quota_exceeded' ? retryAction : undefined}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, padding: spacing.md } });
