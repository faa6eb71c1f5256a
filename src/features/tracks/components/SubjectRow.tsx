import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isPerformer, type Subject } from '../../../domain/stage/stageData';
import { countCharts, type Appearance } from '../../../domain/tracks/appearances';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/constants/theme';
import { SubjectIcon } from '../../../shared/stage/SubjectIcon';
import { AppearanceBar } from './AppearanceBar';

const SET_ITEM_COLORS = { scenery: colors.accent, prop: colors.warning };

interface SubjectRowProps {
  subject: Subject;
  appearances: readonly Appearance[];
  chartCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function SubjectRow({
  subject,
  appearances,
  chartCount,
  isSelected,
  onPress,
}: SubjectRowProps): ReactElement {
  const { t } = useTranslation();
  const onstageCount = appearances.reduce((sum, appearance) => sum + countCharts(appearance), 0);
  const summary = t('tracks.onstageCount', { count: onstageCount });
  return (
    <Touchable
      aria-label={`${subject.name}, ${summary}`}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <SubjectIcon subject={subject} size={38} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{subject.name}</AppText>
        <AppText variant="secondary" color={isSelected ? colors.text : undefined}>
          {summary}
        </AppText>
        <AppearanceBar
          appearances={appearances}
          chartCount={chartCount}
          color={isPerformer(subject) ? subject.color : SET_ITEM_COLORS[subject.kind]}
        />
      </View>
      <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  selectedRow: { backgroundColor: colors.accentTint },
  texts: { flex: 1 },
});
