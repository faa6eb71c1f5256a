import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Production } from '../../../domain/entities';
import { formatDimensions } from '../../../domain/stage/lengths';
import { isPerformer, type Subject } from '../../../domain/stage/stageData';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { Touchable } from '../../../shared/components/Touchable';
import { radii, spacing } from '../../../shared/constants/theme';
import { TONES } from '../../../shared/constants/tones';
import { useStoredFile } from '../../../shared/hooks/useStoredFile';
import { describeImageStatus } from '../../../shared/images/imageStatus';
import { SubjectIcon } from '../../../shared/stage/SubjectIcon';

const LEADING_SIZE = 38;

interface SubjectRowProps {
  production: Production;
  subject: Subject;
  chartCount: number;
  /** Omitted for a viewer, for whom the whole row opens the track sheet. */
  onEdit?: (subject: Subject) => void;
}

export function SubjectRow({ production, subject, chartCount, onEdit }: SubjectRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const image = useStoredFile(production.id, isPerformer(subject) ? null : subject.imageKey);
  const imageStatus = describeImageStatus(image);
  const usage = t('cast.chartCount', { count: chartCount });

  function openTrack(): void {
    navigation.navigate('SubjectTrack', { productionId: production.id, subjectId: subject.id });
  }

  return (
    <Card style={styles.card}>
      <Touchable onPress={onEdit ? () => onEdit(subject) : openTrack} style={styles.content}>
        <SubjectIcon subject={subject} imageUri={image.uri} size={LEADING_SIZE} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{subject.name}</AppText>
          <AppText variant="secondary">
            {isPerformer(subject)
              ? usage
              : `${formatDimensions(subject.width, subject.depth, production.unit)} · ${usage}`}
          </AppText>
          {imageStatus && (
            <AppText variant="secondary" color={TONES[imageStatus.tone].textColor}>
              {imageStatus.message}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconOnlyButton
        icon="footsteps-outline"
        size={20}
        label={t('cast.openTrack', { name: subject.name })}
        onPress={openTrack}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
