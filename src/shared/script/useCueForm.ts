import { useMemo, useState } from 'react';
import type { CueDetails } from '../../database/repositories/cues';
import type { ScriptSelection } from '../../domain/anchors/anchorLocations';
import type { ScriptCue } from '../../domain/cues/callingOrder';
import { getCueKey } from '../../domain/cues/cueNumbers';
import {
  suggestCueNumber,
  suggestPointCue,
  type ExistingCue,
  type PointCueSuggestion,
} from '../../domain/cues/cueSuggestions';
import type { CueType } from '../../domain/entities';
import { pickChangedFields } from '../../domain/fields';

export type CueFormSubject = { cue: ScriptCue } | { selection: ScriptSelection; type: CueType };

export interface CueForm {
  values: CueDetails;
  setValues: (values: Partial<CueDetails>) => void;
  setType: (type: CueType) => void;
  /** Trimmed, for saving. */
  details: CueDetails;
  changedDetails: Partial<CueDetails>;
  hasUnsavedChanges: boolean;
  duplicate: ExistingCue | null;
  suggestion: PointCueSuggestion | null;
  isValid: boolean;
}

export function useCueForm(subject: CueFormSubject, allCues: ExistingCue[], isSaving: boolean): CueForm {
  const existingCue = 'cue' in subject ? subject.cue : null;
  const selection = 'cue' in subject ? subject.cue.location : subject.selection;

  function getInitialValues(): CueDetails {
    if ('cue' in subject) {
      const { type, number, text, standbyText, isAutoFollow } = subject.cue;
      return { type, number, text, standbyText, isAutoFollow };
    }
    const number = suggestCueNumber(allCues, subject.type, subject.selection);
    return { type: subject.type, number, text: '', standbyText: '', isAutoFollow: false };
  }

  const [initialValues, setInitialValues] = useState(getInitialValues);
  const [values, setValues] = useState(initialValues);
  const existingCueId = existingCue?.id;
  const otherCues = useMemo(
    () => allCues.filter((cue) => cue.id !== existingCueId),
    [allCues, existingCueId],
  );

  function setType(type: CueType): void {
    if (existingCue || !selection || values.number !== initialValues.number)
      return setValues({ ...values, type });
    const suggestedValues = { type, number: suggestCueNumber(otherCues, type, selection) };
    setInitialValues({ ...initialValues, ...suggestedValues });
    setValues({ ...values, ...suggestedValues });
  }

  const details = {
    ...values,
    number: values.number.trim(),
    text: values.text.trim(),
    standbyText: values.standbyText.trim(),
  };
  const changedDetails = pickChangedFields(initialValues, details);
  const key = getCueKey(details);
  const matchingCue = useMemo(
    () => otherCues.find((cue) => getCueKey(cue) === key) ?? null,
    [otherCues, key],
  );
  // The list can gain a new cue just before its sheet closes, and the cue must not be its own duplicate.
  const duplicate = isSaving ? null : matchingCue;
  // A duplicate that came from another device does not block edits to the cue's other fields.
  const isNumberAccepted = duplicate === null || (existingCue !== null && getCueKey(existingCue) === key);
  return {
    values,
    setValues: (changedValues) => setValues({ ...values, ...changedValues }),
    setType,
    details,
    changedDetails,
    hasUnsavedChanges: Object.keys(changedDetails).length > 0,
    duplicate,
    suggestion: duplicate && suggestPointCue(otherCues, duplicate, selection),
    isValid: details.number !== '' && isNumberAccepted,
  };
}
