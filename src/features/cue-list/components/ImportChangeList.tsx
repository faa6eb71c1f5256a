import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CueListError } from '../../../domain/cueLists/CueListError';
import type { CueImportChange } from '../../../domain/cueLists/planCueImport';
import type { ScriptFile } from '../../../domain/entities';
import { CardList } from '../../../shared/components/CardList';
import { CueFlag } from '../../../shared/script/CueFlag';
import { CUE_ROW_FLAG_WIDTH } from '../../../shared/script/CueRow';
import type { ImportPlanState } from '../hooks/useImportPlan';
import { describeChange } from '../importText';
import { CheckRow } from './CheckRow';

const CHANGE_KINDS = ['added', 'relabelled', 'missing'] as const;

/** The row that selects or clears every change of one kind. */
interface SelectAllRow {
  kind: 'selectAll';
  key: CueImportChange['kind'];
  changes: readonly CueImportChange[];
}

interface ImportChangeListProps {
  planState: ImportPlanState;
  scriptFile: ScriptFile | null;
  header: ReactElement;
}

export function ImportChangeList({ planState, scriptFile, header }: ImportChangeListProps): ReactElement {
  const { t } = useTranslation();
  const { plan, isSelected, setSelected } = planState;
  const sections = CHANGE_KINDS.map((kind) => {
    const changes: readonly CueImportChange[] = plan instanceof CueListError ? [] : plan[kind];
    const selectAllRow: SelectAllRow = { kind: 'selectAll', key: kind, changes };
    const items = changes.length > 1 ? [selectAllRow, ...changes] : changes;
    return { key: kind, title: t(`cueList.import.headings.${kind}`), items };
  });

  function renderSelectAll({ key: kind, changes }: SelectAllRow): ReactElement {
    const isChecked = changes.every(isSelected);
    return (
      <CheckRow
        title={t(`cueList.import.selectAll.${kind}`)}
        isChecked={isChecked}
        isDestructive={kind === 'missing'}
        onPress={() => setSelected(changes, !isChecked)}
      />
    );
  }

  function renderChange(change: CueImportChange): ReactElement {
    const cue = change.kind === 'relabelled' ? { ...change.cue, ...change.fields } : change.cue;
    const isChecked = isSelected(change);
    return (
      <CheckRow
        leading={
          <View style={styles.flag}>
            <CueFlag cue={cue} maxWidth={CUE_ROW_FLAG_WIDTH} />
          </View>
        }
        title={cue.text || t('script.details.noText')}
        subtitle={describeChange(t, change, isChecked, scriptFile)}
        isChecked={isChecked}
        isDestructive={change.kind === 'missing'}
        onPress={() => setSelected([change], !isChecked)}
      />
    );
  }

  return (
    <CardList<SelectAllRow | CueImportChange>
      sections={sections}
      getItemKey={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={(row) => (row.kind === 'selectAll' ? renderSelectAll(row) : renderChange(row))}
      header={header}
      hasBottomInset={false}
    />
  );
}

const styles = StyleSheet.create({ flag: { width: CUE_ROW_FLAG_WIDTH, flexDirection: 'row' } });
