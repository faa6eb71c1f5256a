import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScoreLink } from '../../../database/repositories/scoreLinks';
import type { SectionSummary } from '../../../database/repositories/scoreSections';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { ChartThumbnail, THUMBNAIL_ASPECT_RATIO } from '../../../shared/stage/ChartThumbnail';
import { describeSectionLength } from '../utils/scoreText';

const THUMBNAIL_WIDTH = 80;

interface SectionCardProps {
  productionId: string;
  section: SectionSummary;
  links: ScoreLink[];
  onOpen: () => void;
  /** Omitted for a viewer. */
  onOpenMenu?: () => void;
}

export function SectionCard({
  productionId,
  section,
  links,
  onOpen,
  onOpenMenu,
}: SectionCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Touchable onPress={onOpen} style={styles.content}>
        {links[0] ? (
          <ChartThumbnail productionId={productionId} chartId={links[0].chartId} width={THUMBNAIL_WIDTH} />
        ) : (
          <View style={styles.tile}>
            <Icon name="musical-notes" size={26} />
          </View>
        )}
        <View style={styles.texts}>
          <AppText variant="header" numberOfLines={2}>
            {section.title}
          </AppText>
          <AppText variant="secondary">{describeSectionLength(t, section)}</AppText>
          {links.length > 0 && (
            <AppText variant="secondary" color={colors.accentText}>
              {t('score.charts', { count: new Set(links.map((link) => link.chartId)).size })}
            </AppText>
          )}
        </View>
        {!onOpenMenu && <Icon name="chevron-forward" size={18} color={colors.textSecondary} />}
      </Touchable>
      {onOpenMenu && (
        <IconOnlyButton
          icon="ellipsis-horizontal"
          color={colors.textSecondary}
          label={t('score.sections.options', { title: section.title })}
          onPress={onOpenMenu}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.md, paddingRight: spacing.xs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  tile: {
    width: THUMBNAIL_WIDTH,
    height: Math.round(THUMBNAIL_WIDTH * THUMBNAIL_ASPECT_RATIO),
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
    borderRadius: radii.sm,
  },
  texts: { flex: 1 },
});
