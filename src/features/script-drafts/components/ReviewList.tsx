import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ReviewItem } from '../../../database/repositories/anchorReview';
import { getPageLabel } from '../../../domain/anchors/pageLabels';
import type { ScriptFile } from '../../../domain/entities';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { RecyclingList } from '../../../shared/components/RecyclingList';
import { Touchable } from '../../../shared/components/Touchable';
import { colors } from '../../../shared/constants/theme';
import { getAttachmentText, getOriginalQuote } from '../describeReviewItem';
import { styles } from '../styles/anchorReviewStyles';
import { AnchorAttachments } from './AnchorAttachments';

type Section = 'reviewCount' | 'orphanCount';

interface ReviewListProps {
  items: ReviewItem[];
  /** The current draft first. */
  scriptFiles: ScriptFile[];
  onOpenItem: (item: ReviewItem) => void;
  /** Omitted for a viewer. */
  onKeepAll?: () => void;
}

export function ReviewList({ items, scriptFiles, onOpenItem, onKeepAll }: ReviewListProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const sections: Record<Section, ReviewItem[]> = {
    reviewCount: items.filter((item) => item.location !== null),
    orphanCount: items.filter((item) => item.location === null),
  };
  const rows = (['reviewCount', 'orphanCount'] as const).flatMap((section) =>
    sections[section].length > 0 ? [section, ...sections[section]] : [],
  );

  function describePage({ location, source }: ReviewItem): string {
    if (location)
      return t('scriptDrafts.review.page', { label: getPageLabel(scriptFiles[0]!, location.page) });
    const sourceFile = scriptFiles.find(({ id }) => id === source?.scriptFileId);
    if (!source || !sourceFile) return t('scriptDrafts.review.fromDeletedDraft');
    return t('scriptDrafts.review.formerPage', { label: getPageLabel(sourceFile, source.location.page) });
  }

  function renderSectionHeader(section: Section): ReactElement {
    const count = sections[section].length;
    return (
      <View style={styles.sectionHeader}>
        <AppText role="heading" variant="overline">
          {t(`scriptDrafts.${section}`, { count })}
        </AppText>
        {section === 'reviewCount' && count > 1 && onKeepAll && (
          <Button variant="plain" label={t('scriptDrafts.review.keepAll')} onPress={onKeepAll} />
        )}
      </View>
    );
  }

  function renderRow(item: ReviewItem): ReactElement {
    const quote = getOriginalQuote(item);
    return (
      <Touchable onPress={() => onOpenItem(item)} style={styles.row}>
        <View style={styles.rowTexts}>
          <AnchorAttachments anchor={item} />
          {quote !== '' && <AppText numberOfLines={2}>{t('scriptDrafts.review.quote', { quote })}</AppText>}
          <AppText variant="secondary" numberOfLines={2}>
            {[describePage(item), getAttachmentText(item)].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
      </Touchable>
    );
  }

  return (
    <View style={styles.list}>
      <RecyclingList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.anchorId)}
        getItemType={(row) => typeof row}
        renderItem={({ item: row }) => (typeof row === 'string' ? renderSectionHeader(row) : renderRow(row))}
        contentContainerStyle={{ paddingBottom: bottom }}
      />
    </View>
  );
}
