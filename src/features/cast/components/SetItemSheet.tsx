import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createSetItem, updateSetItem } from '../../../database/repositories/subjects';
import type { EntityFields, LengthUnit, SetItem } from '../../../domain/entities';
import { pickChangedFields } from '../../../domain/fields';
import { TEXT_LIMITS } from '../../../domain/limits';
import { LENGTH_RANGES } from '../../../domain/stage/lengthRanges';
import { FormSheet } from '../../../shared/components/FormSheet';
import { FieldPair, LengthField } from '../../../shared/components/LengthField';
import { TextField } from '../../../shared/components/TextField';
import { useLengthInput } from '../../../shared/hooks/useLengthInput';
import { useSave } from '../../../shared/hooks/useSave';
import { ImageStatusNotice } from '../../../shared/images/ImageStatusNotice';
import { useImageImport } from '../../../shared/images/useImageImport';
import { DeleteSubjectButton } from './DeleteSubjectButton';
import { ImageField } from './ImageField';

/** Metres, round in each unit: scenery is 2 × 1 m or 6 × 3 ft, and a prop 0.3 m or 1 ft square. */
const DEFAULT_SIZES = {
  scenery: { m: { width: 2, depth: 1 }, ft: { width: 1.8288, depth: 0.9144 } },
  prop: { m: { width: 0.3, depth: 0.3 }, ft: { width: 0.3048, depth: 0.3048 } },
};

interface SetItemSheetProps {
  productionId: string;
  unit: LengthUnit;
  kind: SetItem['kind'];
  /** The row as it was when the sheet opened. Omitted for a new item. */
  setItem?: SetItem;
  onClose: () => void;
}

export function SetItemSheet({
  productionId,
  unit,
  kind,
  setItem,
  onClose,
}: SetItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const initial: EntityFields['setItem'] = setItem ?? {
    kind,
    name: '',
    imageKey: null,
    ...DEFAULT_SIZES[kind][unit],
  };
  const [name, setName] = useState(initial.name);
  const [imageKey, setImageKey] = useState(initial.imageKey);
  const width = useLengthInput(initial.width, unit, LENGTH_RANGES.objectSide);
  const depth = useLengthInput(initial.depth, unit, LENGTH_RANGES.objectSide);
  const imageImport = useImageImport(productionId, ({ fileKey }) => setImageKey(fileKey));
  const [isSubmitted, setIsSubmitted] = useState(false);

  const isNameMissing = name.trim() === '';
  const hasChanges =
    name !== initial.name || imageKey !== initial.imageKey || width.hasChanged || depth.hasChanged;

  async function saveSetItem(): Promise<boolean> {
    setIsSubmitted(true);
    const widthMeters = width.validate();
    const depthMeters = depth.validate();
    if (isNameMissing || widthMeters === null || depthMeters === null) return false;
    const fields = { kind, name: name.trim(), imageKey, width: widthMeters, depth: depthMeters };
    return save((store) =>
      setItem
        ? updateSetItem(store, productionId, setItem.id, pickChangedFields(initial, fields))
        : createSetItem(store, productionId, fields),
    );
  }

  return (
    <FormSheet
      title={t(setItem ? `cast.kinds.${kind}.editTitle` : `cast.kinds.${kind}.newTitle`)}
      hasChanges={hasChanges}
      onClose={onClose}
      onSave={saveSetItem}
      isSaveDisabled={imageImport.state.step === 'preparing'}
    >
      <TextField
        label={t('cast.form.name')}
        value={name}
        onChangeText={setName}
        error={isSubmitted && isNameMissing ? t('cast.form.nameRequired') : null}
        maxCodePoints={TEXT_LIMITS.setItem.name}
        autoFocus={!setItem}
        returnKeyType="done"
      />
      <FieldPair>
        <LengthField label={t('groundPlan.length.width')} input={width} />
        <LengthField label={t('groundPlan.length.depth')} input={depth} />
      </FieldPair>
      <ImageField
        productionId={productionId}
        kind={kind}
        imageKey={imageKey}
        imageImport={imageImport}
        onRemove={() => setImageKey(null)}
      />
      {imageKey !== null && imageKey === initial.imageKey && (
        <ImageStatusNotice productionId={productionId} fileKey={imageKey} />
      )}
      {setItem && <DeleteSubjectButton productionId={productionId} subject={setItem} onDeleted={onClose} />}
    </FormSheet>
  );
}
