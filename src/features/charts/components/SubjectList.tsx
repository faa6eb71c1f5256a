import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isOnstage, isPerformer, type StagePlan } from '../../../domain/stage/stageData';
import { AppText } from '../../../shared/components/AppText';
import { Chip } from '../../../shared/components/Chip';
import { ChipRow } from '../../../shared/components/ChipRow';
import { Icon } from '../../../shared/components/Icon';
import { RecyclingList } from '../../../shared/components/RecyclingList';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/constants/theme';
import { describeSubjectLocation } from '../utils/describeSubjectLocation';
import type { ChartSubject, Selection } from '../hooks/useSelection';
import { SubjectAvatar } from './SubjectAvatar';

/** Everyone's position in words, and the way to select without touching the stage. */
export const SubjectList = memo(function SubjectList({
  selection,
  plan,
}: {
  selection: Selection;
  plan: StagePlan;
}): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const performers = selection.subjects.filter(({ subject }) => isPerformer(subject));
  const selectEntries = (entries: ChartSubject[]): void =>
    selection.select(entries.map(({ subject }) => subject.id));

  function renderRow({ item: entry }: { item: ChartSubject }): ReactElement {
    const isSelected = selection.selectedIds.includes(entry.subject.id);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => selection.toggle(entry.subject.id)}
        style={styles.row}
      >
        <SubjectAvatar subject={entry.subject} size={32} />
        <View style={styles.texts}>
          <AppText numberOfLines={1}>{entry.subject.name}</AppText>
          <AppText variant="secondary" isTabular>
            {describeSubjectLocation(t, entry, plan)}
          </AppText>
        </View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isSelected ? colors.accent : colors.textSecondary}
        />
      </Touchable>
    );
  }

  return (
    <>
      <ChipRow>
        <Chip label={t('charts.selection.everyone')} onPress={() => selectEntries(performers)} />
        <Chip
          label={t('charts.selection.onstage')}
          onPress={() => selectEntries(performers.filter(({ placement }) => isOnstage(placement)))}
        />
        <Chip label={t('charts.selection.none')} onPress={() => selectEntries([])} />
      </ChipRow>
      <RecyclingList
        data={selection.subjects}
        extraData={selection.selectedIds}
        keyExtractor={({ subject }) => subject.id}
        renderItem={renderRow}
        contentContainerStyle={{ paddingBottom: bottom + spacing.lg }}
      />
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
});
