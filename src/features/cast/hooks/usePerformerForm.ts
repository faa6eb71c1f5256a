import { useState } from 'react';
import { createPerformers, updatePerformer } from '../../../database/repositories/subjects';
import { listRows } from '../../../database/visibleRows';
import { completePerformer, type PerformerFields } from '../../../domain/cast/castList';
import type { Performer } from '../../../domain/entities';
import { pickChangedFields } from '../../../domain/fields';
import { useSave } from '../../../shared/hooks/useSave';

/** An empty label or colour stands for the suggested one. */
const EMPTY_DRAFT: PerformerFields = { name: '', label: '', color: '' };

interface PerformerForm {
  draft: PerformerFields;
  updateDraft: (fields: Partial<PerformerFields>) => void;
  /** What `submit` saves: the draft, trimmed and completed with suggestions. */
  fields: PerformerFields;
  /** Another performer with the same label. */
  labelOwner: Performer | undefined;
  hasChanges: boolean;
  isNameMissing: boolean;
  /** Resolves to whether the performer was saved. A new performer's form is then empty again. */
  submit: () => Promise<boolean>;
}

/** `performer` is undefined for a new one. */
export function usePerformerForm(
  productionId: string,
  cast: Performer[],
  performer: Performer | undefined,
): PerformerForm {
  const save = useSave();
  const initialDraft = performer
    ? { name: performer.name, label: performer.label, color: performer.color }
    : EMPTY_DRAFT;
  const [draft, setDraft] = useState(initialDraft);
  const [isNameMissing, setIsNameMissing] = useState(false);

  const others = cast.filter(({ id }) => id !== performer?.id);
  const fields = completePerformer(draft, others);

  async function submit(): Promise<boolean> {
    setIsNameMissing(fields.name === '');
    if (fields.name === '') return false;
    if (performer) {
      return save((store) =>
        updatePerformer(store, productionId, performer.id, pickChangedFields(initialDraft, fields)),
      );
    }
    // Emptied before the write, so that the next name can be typed at once and a second tap adds nobody.
    setDraft(EMPTY_DRAFT);
    const isSaved = await save(async (store) => {
      // Read again, because `cast` may not yet include the performer added a moment ago.
      const savedCast = await listRows(store, 'performer', productionId);
      await createPerformers(store, productionId, [completePerformer(draft, savedCast)]);
    });
    if (!isSaved) setDraft(draft);
    return isSaved;
  }

  return {
    draft,
    updateDraft: (changedFields) => setDraft((current) => ({ ...current, ...changedFields })),
    fields,
    labelOwner: others.find(({ label }) => label.toUpperCase() === fields.label.toUpperCase()),
    hasChanges: Object.keys(pickChangedFields(initialDraft, draft)).length > 0,
    isNameMissing: isNameMissing && fields.name === '',
    submit,
  };
}
