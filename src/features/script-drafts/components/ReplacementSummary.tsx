import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Button } from '../../../shared/components/Button';
import { Card, RowGroup } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import type { ReplacementPlan } from '../planReplacement';
import { styles } from '../styles/scriptDraftsStyles';
import { DraftHeading } from './DraftHeading';

interface ReplacementSummaryProps {
  plan: ReplacementPlan;
  path: string;
  previousPageCount: number;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ReplacementSummary({
  plan,
  path,
  previousPageCount,
  onConfirm,
  onCancel,
}: ReplacementSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { scriptFile, movedCount, reviewCount, orphanCount, mismatchCause } = plan;
  const hasAnchors = movedCount + reviewCount + orphanCount > 0;
  const isMajorityUnmatched = movedCount < reviewCount + orphanCount;
  return (
    <>
      <ScrollContent>
        <Card style={styles.newDraftCard}>
          <DraftHeading
            path={path}
            fileName={scriptFile.fileName}
            details={t('scriptDrafts.summary.pageCount', { count: scriptFile.pageCount, previousPageCount })}
          />
        </Card>
        {isMajorityUnmatched && (
          <Notice
            icon="warning"
            tone="warning"
            message={t(`scriptDrafts.summary.mismatchCauses.${mismatchCause}`)}
          />
        )}
        {hasAnchors && (
          <RowGroup title={t('scriptDrafts.summary.heading')}>
            <ListRow
              icon="checkmark-circle"
              tone={movedCount > 0 ? 'success' : 'neutral'}
              title={t('scriptDrafts.movedCount', { count: movedCount })}
              subtitle={t('scriptDrafts.summary.moved')}
            />
            <ListRow
              icon="alert-circle"
              tone={reviewCount > 0 ? 'warning' : 'neutral'}
              title={t('scriptDrafts.reviewCount', { count: reviewCount })}
              subtitle={t('scriptDrafts.summary.review')}
            />
            <ListRow
              icon="unlink"
              tone={orphanCount > 0 ? 'danger' : 'neutral'}
              title={t('scriptDrafts.orphanCount', { count: orphanCount })}
              subtitle={t('scriptDrafts.summary.orphaned')}
            />
          </RowGroup>
        )}
        <AppText variant="secondary" style={styles.explanation}>
          {t('scriptDrafts.summary.nothingDeleted')}
        </AppText>
      </ScrollContent>
      <BottomBar style={styles.buttonRow}>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button label={t('scriptDrafts.summary.confirm')} onPress={onConfirm} style={styles.mainButton} />
      </BottomBar>
    </>
  );
}
