import { useMemo, useState } from 'react';
import { CueListError } from '../../../domain/cueLists/CueListError';
import {
  planCueImport,
  type CueImportChange,
  type CueImportPlan,
} from '../../../domain/cueLists/planCueImport';
import type { CueListFile } from '../../../domain/cueLists/types';
import type { ScriptCue } from '../../../domain/cues/callingOrder';
import type { CueType, ScriptFile } from '../../../domain/entities';

export interface ImportChoices {
  listIndex: number;
  defaultType: CueType;
}

export interface ImportPlanState {
  choices: ImportChoices;
  updateChoices: (choices: Partial<ImportChoices>) => void;
  plan: CueImportPlan | CueListError;
  selectedChanges: CueImportChange[];
  isSelected: (change: CueImportChange) => boolean;
  setSelected: (changes: readonly CueImportChange[], isSelected: boolean) => void;
}

/** Compares the chosen list with the book. Every change starts selected, except a deletion. */
export function useImportPlan(
  file: CueListFile,
  existingCues: readonly ScriptCue[],
  scriptFile: ScriptFile | null,
): ImportPlanState {
  const [choices, setChoices] = useState<ImportChoices>({ listIndex: 0, defaultType: 'light' });
  const [selectionsByKey, setSelectionsByKey] = useState(new Map<string, boolean>());

  const plan = useMemo(() => {
    const { listIndex, defaultType } = choices;
    try {
      return planCueImport(file.lists[listIndex]!.cues, { existingCues, scriptFile, defaultType });
    } catch (error) {
      if (error instanceof CueListError) return error;
      throw error;
    }
  }, [file, choices, existingCues, scriptFile]);

  const isSelected = ({ key, kind }: CueImportChange): boolean =>
    selectionsByKey.get(key) ?? kind !== 'missing';
  const changes = plan instanceof CueListError ? [] : [...plan.added, ...plan.relabelled, ...plan.missing];
  return {
    choices,
    updateChoices: (changedChoices) => {
      setChoices({ ...choices, ...changedChoices });
      setSelectionsByKey(new Map());
    },
    plan,
    selectedChanges: changes.filter(isSelected),
    isSelected,
    setSelected: (targetChanges, value) =>
      setSelectionsByKey(
        new Map([...selectionsByKey, ...targetChanges.map(({ key }) => [key, value] as const)]),
      ),
  };
}
