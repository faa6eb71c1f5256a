import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Subject } from '../../../domain/stage/stageData';
import { getSubjectKind, searchSubjects, type SubjectKind } from '../../../domain/stage/subjects';
import { AppText } from '../../../shared/components/AppText';
import { EmptyState } from '../../../shared/components/EmptyState';
import { RecyclingList } from '../../../shared/components/RecyclingList';
import { SearchField } from '../../../shared/components/SearchField';
import { KIND_ICONS } from '../../../shared/constants/subjectKinds';
import { spacing } from '../../../shared/constants/theme';
import type { CastData } from '../hooks/useCastData';
import { SubjectRow } from './SubjectRow';

const MIN_SEARCHABLE_COUNT = 12;

interface SubjectListProps {
  cast: CastData;
  kind: SubjectKind;
  /** Omitted for a viewer. */
  onEdit?: (subject: Subject) => void;
}

export function SubjectList({ cast, kind, onEdit }: SubjectListProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const subjects = [...cast.performers, ...cast.setItems].filter(
    (subject) => getSubjectKind(subject) === kind,
  );

  if (subjects.length === 0) {
    return (
      <EmptyState
        icon={KIND_ICONS[kind]}
        title={t(`cast.kinds.${kind}.emptyTitle`)}
        message={t(onEdit ? `cast.kinds.${kind}.emptyMessage` : 'cast.emptyReadOnly')}
      />
    );
  }

  const searchField = (
    <SearchField
      label={t('common.search')}
      placeholder={t('common.search')}
      value={query}
      onChangeText={setQuery}
      containerStyle={styles.search}
    />
  );

  return (
    <RecyclingList
      data={searchSubjects(subjects, query)}
      keyExtractor={(subject) => subject.id}
      renderItem={({ item }) => (
        <SubjectRow
          production={cast.production}
          subject={item}
          chartCount={cast.chartCounts[item.id] ?? 0}
          onEdit={onEdit}
        />
      )}
      ListHeaderComponent={subjects.length >= MIN_SEARCHABLE_COUNT || query !== '' ? searchField : null}
      ListEmptyComponent={
        <AppText variant="secondary" isCentered style={styles.noMatches}>
          {t('cast.noMatches', { query: query.trim() })}
        </AppText>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: onEdit ? spacing.sm : bottom }}
    />
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: spacing.md },
  noMatches: { padding: spacing.xxl },
});
