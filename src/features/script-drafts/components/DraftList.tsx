import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Draft } from '../../../database/repositories/scriptFiles';
import type { ScriptFile } from '../../../domain/entities';
import { AppText } from '../../../shared/components/AppText';
import { RowGroup } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { MenuSheet } from '../../../shared/components/MenuSheet';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import { useDraftActions } from '../hooks/useDraftActions';
import { useReviewItems } from '../hooks/useReviewItems';
import { styles } from '../styles/scriptDraftsStyles';
import { DraftCard } from './DraftCard';

interface DraftListProps {
  productionId: string;
  currentDraft: Draft;
  earlierDrafts: Draft[];
}

export function DraftList({ productionId, currentDraft, earlierDrafts }: DraftListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEdit(productionId);
  const reviewItems = useReviewItems(productionId) ?? [];
  const { restoreDraft, deleteDraft } = useDraftActions(productionId);
  const [menuFile, setMenuFile] = useState<ScriptFile | null>(null);
  const orphanCount = reviewItems.filter((item) => item.location === null).length;
  const reviewCount = reviewItems.length - orphanCount;
  const openReview = (): void => navigation.navigate('AnchorReview', { productionId });

  return (
    <ScrollContent>
      <AppText role="heading" variant="overline" style={styles.sectionTitle}>
        {t('scriptDrafts.currentDraft')}
      </AppText>
      <DraftCard productionId={productionId} scriptFile={currentDraft.scriptFile} />
      {reviewItems.length > 0 && (
        <RowGroup>
          {reviewCount > 0 && (
            <ListRow
              icon="alert-circle"
              tone="warning"
              title={t('scriptDrafts.reviewCount', { count: reviewCount })}
              onPress={openReview}
            />
          )}
          {orphanCount > 0 && (
            <ListRow
              icon="unlink"
              tone="danger"
              title={t('scriptDrafts.orphanCount', { count: orphanCount })}
              onPress={openReview}
            />
          )}
        </RowGroup>
      )}
      <AppText role="heading" variant="overline" style={styles.sectionTitle}>
        {t('scriptDrafts.earlierDrafts')}
      </AppText>
      {earlierDrafts.map(({ scriptFile }) => (
        <DraftCard
          key={scriptFile.id}
          productionId={productionId}
          scriptFile={scriptFile}
          onOpenMenu={canEdit ? () => setMenuFile(scriptFile) : undefined}
        />
      ))}
      {earlierDrafts.length === 0 && (
        <AppText variant="secondary" style={styles.explanation}>
          {t('scriptDrafts.noEarlierDrafts')}
        </AppText>
      )}
      {menuFile && (
        <MenuSheet
          title={menuFile.fileName}
          onClose={() => setMenuFile(null)}
          items={[
            { icon: 'arrow-undo', label: t('scriptDrafts.restore'), onPress: () => restoreDraft(menuFile) },
            {
              icon: 'trash',
              label: t('scriptDrafts.deleteDraft'),
              description: t('scriptDrafts.deleteDescription'),
              isDestructive: true,
              onPress: () => deleteDraft(menuFile),
            },
          ]}
        />
      )}
    </ScrollContent>
  );
}
