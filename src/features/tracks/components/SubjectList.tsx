import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Subject } from '../../../domain/stage/stageData';
import { getSubjectKind, searchSubjects } from '../../../domain/stage/subjects';
import type { Appearance } from '../../../domain/tracks/appearances';
import { CardList } from '../../../shared/components/CardList';
import { EmptyState } from '../../../shared/components/EmptyState';
import { SearchField } from '../../../shared/components/SearchField';
import { SubjectRow } from './SubjectRow';

const SUBJECT_KINDS = ['performer', 'scenery', 'prop'] as const;

interface SubjectListProps {
  subjects: Subject[];
  appearances: Record<string, Appearance[]>;
  chartCount: number;
  selectedSubjectId: string | null;
  onSelect: (subjectId: string) => void;
}

export function SubjectList({
  subjects,
  appearances,
  chartCount,
  selectedSubjectId,
  onSelect,
}: SubjectListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = searchSubjects(subjects, searchText);
  const sections = SUBJECT_KINDS.map((kind) => ({
    key: kind,
    title: t(`tracks.groups.${kind}`),
    items: matches.filter((subject) => getSubjectKind(subject) === kind),
  }));

  const controls = (
    <SearchField
      label={t('tracks.search.label')}
      placeholder={t('tracks.search.placeholder')}
      value={searchText}
      onChangeText={setSearchText}
    />
  );
  const emptyState = (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('tracks.search.noMatchTitle')}
      message={t('tracks.search.noMatchMessage')}
    />
  );

  return (
    <CardList
      controls={controls}
      emptyState={emptyState}
      sections={sections}
      getItemKey={(subject) => subject.id}
      hasBottomInset={false}
      renderItem={(subject) => (
        <SubjectRow
          subject={subject}
          appearances={appearances[subject.id] ?? []}
          chartCount={chartCount}
          isSelected={subject.id === selectedSubjectId}
          onPress={() => onSelect(subject.id)}
        />
      )}
    />
  );
}
