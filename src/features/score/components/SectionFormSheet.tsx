import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createSection,
  updateSection,
  type SectionDetails,
} from '../../../database/repositories/scoreSections';
import type { UndoScope } from '../../../database/UndoHistory';
import type { ScoreSection } from '../../../domain/entities';
import { pickChangedFields } from '../../../domain/fields';
import { LIMITS, TEXT_LIMITS } from '../../../domain/limits';
import { AppText } from '../../../shared/components/AppText';
import { FormSheet } from '../../../shared/components/FormSheet';
import { Stepper } from '../../../shared/components/Stepper';
import { TextField } from '../../../shared/components/TextField';
import { useSave } from '../../../shared/hooks/useSave';
import { useTextRemovalConfirm } from '../hooks/useTextRemovalConfirm';

const NEW_SECTION: SectionDetails = { title: '', barCount: 8, countsPerBar: 8 };

interface SectionFormSheetProps {
  productionId: string;
  /** Omitted for a new section. */
  section?: ScoreSection & SectionDetails;
  /** The history that an edit joins, if not that of the list of sections. */
  undoScope?: UndoScope;
  onCreated?: (sectionId: string) => void;
  onClose: () => void;
}

export function SectionFormSheet({
  productionId,
  section,
  undoScope,
  onCreated,
  onClose,
}: SectionFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const confirmTextRemoval = useTextRemovalConfirm();
  const [initialDetails] = useState<SectionDetails>(section ?? NEW_SECTION);
  const [title, setTitle] = useState(initialDetails.title);
  const [barCountText, setBarCountText] = useState(String(initialDetails.barCount));
  const [countsPerBar, setCountsPerBar] = useState(initialDetails.countsPerBar);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const details = { title: title.trim(), barCount: Number(barCountText), countsPerBar };
  const changedDetails = pickChangedFields(initialDetails, details);
  const isTitleValid = details.title !== '';
  const isBarCountValid =
    Number.isInteger(details.barCount) && details.barCount >= 1 && details.barCount <= LIMITS.sectionBarCount;

  async function saveSection(): Promise<boolean> {
    setHasSubmitted(true);
    if (!isTitleValid || !isBarCountValid) return false;
    let isSaved = false;
    await save(async (store) => {
      if (section) {
        isSaved = await updateSection(
          store,
          productionId,
          section,
          changedDetails,
          confirmTextRemoval,
          undoScope,
        );
      } else {
        const sectionId = await createSection(store, productionId, details);
        isSaved = true;
        onCreated?.(sectionId);
      }
    });
    return isSaved;
  }

  return (
    <FormSheet
      title={t(section ? 'score.sections.edit' : 'score.sectionForm.newTitle')}
      saveLabel={t(section ? 'common.save' : 'score.sectionForm.create')}
      hasChanges={Object.keys(changedDetails).length > 0}
      onSave={saveSection}
      onClose={onClose}
    >
      <TextField
        label={t('score.sectionForm.title')}
        value={title}
        onChangeText={setTitle}
        placeholder={t('score.sectionForm.titlePlaceholder')}
        maxCodePoints={TEXT_LIMITS.scoreSection.title}
        error={hasSubmitted && !isTitleValid ? t('score.sectionForm.titleError') : null}
        autoFocus={!section}
        returnKeyType="done"
      />
      <TextField
        label={t('score.sectionForm.barCount')}
        value={barCountText}
        onChangeText={setBarCountText}
        keyboardType="number-pad"
        selectTextOnFocus
        hint={section && t('score.sectionForm.barCountHint')}
        error={
          hasSubmitted && !isBarCountValid
            ? t('score.sectionForm.barCountError', { maximum: LIMITS.sectionBarCount })
            : null
        }
      />
      <Stepper
        label={t('score.sectionForm.countsPerBar')}
        value={countsPerBar}
        minimum={1}
        maximum={LIMITS.countsPerBar}
        onChange={setCountsPerBar}
      />
      <AppText variant="secondary">{t('score.sectionForm.countsPerBarHint')}</AppText>
    </FormSheet>
  );
}
