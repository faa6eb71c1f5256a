import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { importCues } from '../../../database/repositories/cueImports';
import { CueListError } from '../../../domain/cueLists/CueListError';
import type { CueListFile } from '../../../domain/cueLists/types';
import type { ScriptCue } from '../../../domain/cues/callingOrder';
import type { ScriptFile } from '../../../domain/entities';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { spacing } from '../../../shared/constants/theme';
import { useSave } from '../../../shared/hooks/useSave';
import { useImportPlan } from '../hooks/useImportPlan';
import { describeImportError } from '../importText';
import { ImportChangeList } from './ImportChangeList';
import { ImportChoiceFields } from './ImportChoiceFields';
import { ImportSummary } from './ImportSummary';

interface ImportPreviewProps {
  productionId: string;
  scriptFile: ScriptFile | null;
  existingCues: ScriptCue[];
  fileName: string;
  file: CueListFile;
  onPickFile: () => void;
  onImported: () => void;
}

export function ImportPreview(props: ImportPreviewProps): ReactElement {
  const { productionId, scriptFile, existingCues, fileName, file, onPickFile, onImported } = props;
  const { t } = useTranslation();
  const save = useSave();
  const planState = useImportPlan(file, existingCues, scriptFile);
  const [isSaving, setIsSaving] = useState(false);
  const { plan, selectedChanges } = planState;
  const count = selectedChanges.length;
  const isAdditionOnly = count > 0 && selectedChanges.every(({ kind }) => kind === 'added');

  async function applyChanges(): Promise<void> {
    setIsSaving(true);
    const isSaved = await save((store) =>
      importCues(store, productionId, scriptFile?.id ?? null, selectedChanges),
    );
    setIsSaving(false);
    if (isSaved) onImported();
  }

  const header = (
    <View style={styles.header}>
      <Notice
        icon="document-text"
        message={fileName}
        action={{ label: t('cueList.import.changeFile'), onPress: onPickFile }}
      />
      <ImportChoiceFields file={file} choices={planState.choices} onChange={planState.updateChoices} />
      {plan instanceof CueListError ? (
        <Notice icon="alert-circle" tone="danger" message={describeImportError(t, plan)} />
      ) : (
        <ImportSummary
          plan={plan}
          hasScript={scriptFile !== null}
          ignoredColumnTitles={file.ignoredColumnTitles}
        />
      )}
    </View>
  );

  return (
    <>
      <ImportChangeList planState={planState} scriptFile={scriptFile} header={header} />
      <BottomBar>
        <Button
          label={t(isAdditionOnly ? 'cueList.import.add' : 'cueList.import.apply', { count })}
          isDisabled={count === 0}
          isBusy={isSaving}
          onPress={applyChanges}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
