import { getLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createProduction,
  updateProduction,
  type ProductionDetails,
} from '../../../database/repositories/productions';
import type { Production } from '../../../domain/entities';
import { pickChangedFields } from '../../../domain/fields';
import { TEXT_LIMITS } from '../../../domain/limits';
import { Button } from '../../../shared/components/Button';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Sheet } from '../../../shared/components/Sheet';
import { TextField } from '../../../shared/components/TextField';
import { useSave } from '../../../shared/hooks/useSave';

const UNITS = ['m', 'ft'] as const;

function getInitialDetails(production?: Production): ProductionDetails {
  const localUnit = getLocales()[0].regionCode === 'US' ? 'ft' : 'm';
  return {
    title: production?.title ?? '',
    venueNote: production?.venueNote ?? '',
    unit: production?.unit ?? localUnit,
  };
}

/** Edits `production`, or creates one if it is omitted. */
export function ProductionFormSheet({
  production,
  onClose,
}: {
  production?: Production;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const [initialDetails] = useState(() => getInitialDetails(production));
  const [details, setDetails] = useState(initialDetails);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const trimmedDetails = { ...details, title: details.title.trim(), venueNote: details.venueNote.trim() };
  const changedFields = pickChangedFields(initialDetails, trimmedDetails);

  async function submitForm(): Promise<void> {
    setWasSubmitted(true);
    if (!trimmedDetails.title || isSaving) return;
    setIsSaving(true);
    const isSaved = await save((store) =>
      production
        ? updateProduction(store, production.id, changedFields)
        : createProduction(store, trimmedDetails),
    );
    if (isSaved) onClose();
    else setIsSaving(false);
  }

  return (
    <Sheet
      title={t(production ? 'productions.editDetails' : 'productions.newProduction')}
      hasUnsavedChanges={Object.keys(changedFields).length > 0}
      onClose={onClose}
      footer={
        <Button
          label={t(production ? 'common.save' : 'productions.createProduction')}
          isBusy={isSaving}
          onPress={submitForm}
        />
      }
    >
      <TextField
        autoFocus={!production}
        label={t('productions.titleLabel')}
        placeholder={t('productions.titlePlaceholder')}
        autoCapitalize="words"
        maxCodePoints={TEXT_LIMITS.production.title}
        value={details.title}
        error={wasSubmitted && !trimmedDetails.title ? t('productions.titleMissing') : null}
        onChangeText={(title) => setDetails({ ...details, title })}
        onSubmitEditing={submitForm}
      />
      <TextField
        label={t('productions.venueLabel')}
        placeholder={t('productions.venuePlaceholder')}
        maxCodePoints={TEXT_LIMITS.production.venueNote}
        value={details.venueNote}
        onChangeText={(venueNote) => setDetails({ ...details, venueNote })}
        onSubmitEditing={submitForm}
      />
      <SegmentedControl
        label={t('productions.unitLabel')}
        options={UNITS.map((value) => ({ value, label: t(`common.units.${value}`) }))}
        value={details.unit}
        onChange={(unit) => setDetails({ ...details, unit })}
      />
    </Sheet>
  );
}
