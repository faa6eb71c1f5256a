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
import { FormSheet } from '../../../shared/components/FormSheet';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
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
  const trimmedDetails = { ...details, title: details.title.trim(), venueNote: details.venueNote.trim() };
  const changedFields = pickChangedFields(initialDetails, trimmedDetails);

  async function saveDetails(): Promise<boolean> {
    setWasSubmitted(true);
    if (!trimmedDetails.title) return false;
    return save((store) =>
      production
        ? updateProduction(store, production.id, changedFields)
        : createProduction(store, trimmedDetails),
    );
  }

  return (
    <FormSheet
      title={t(production ? 'productions.editDetails' : 'productions.newProduction')}
      saveLabel={t(production ? 'common.save' : 'productions.createProduction')}
      hasChanges={Object.keys(changedFields).length > 0}
      onSave={saveDetails}
      onClose={onClose}
    >
      {(submit) => (
        <>
          <TextField
            autoFocus={!production}
            label={t('productions.titleLabel')}
            placeholder={t('productions.titlePlaceholder')}
            autoCapitalize="words"
            maxCodePoints={TEXT_LIMITS.production.title}
            value={details.title}
            error={wasSubmitted && !trimmedDetails.title ? t('productions.titleMissing') : null}
            onChangeText={(title) => setDetails({ ...details, title })}
            onSubmitEditing={submit}
          />
          <TextField
            label={t('productions.venueLabel')}
            placeholder={t('productions.venuePlaceholder')}
            maxCodePoints={TEXT_LIMITS.production.venueNote}
            value={details.venueNote}
            onChangeText={(venueNote) => setDetails({ ...details, venueNote })}
            onSubmitEditing={submit}
          />
          <SegmentedControl
            label={t('productions.unitLabel')}
            options={UNITS.map((value) => ({ value, label: t(`common.units.${value}`) }))}
            value={details.unit}
            onChange={(unit) => setDetails({ ...details, unit })}
          />
        </>
      )}
    </FormSheet>
  );
}
