import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackdropTransform } from '../../../domain/entities';
import { getBackdropWidthRange, parseDegrees } from '../../../domain/ground-plan/backdrop';
import { LENGTH_RANGES } from '../../../domain/stage/lengthRanges';
import { AppText } from '../../../shared/components/AppText';
import { FormSheet } from '../../../shared/components/FormSheet';
import { FieldPair, LengthField, MEASUREMENT_KEYBOARD_TYPE } from '../../../shared/components/LengthField';
import { TextField } from '../../../shared/components/TextField';
import { useLengthInput } from '../../../shared/hooks/useLengthInput';
import type { PlanEditor } from '../hooks/usePlanEditor';
import { usePointInput } from '../hooks/usePointInput';

interface BackdropPositionSheetProps {
  editor: PlanEditor;
  transform: BackdropTransform;
  onClose: () => void;
}

/** The backdrop's position, size and rotation as typed values. */
export function BackdropPositionSheet({
  editor,
  transform,
  onClose,
}: BackdropPositionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { unit } = editor.plan;
  const center = usePointInput(transform, unit, LENGTH_RANGES.coordinate);
  const width = useLengthInput(transform.width, unit, getBackdropWidthRange(transform));
  const [rotationText, setRotationText] = useState(`${Number(transform.rotation.toFixed(2))}°`);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const rotation = parseDegrees(rotationText);

  async function saveTransform(): Promise<boolean> {
    setIsSubmitted(true);
    const centerPoint = center.validate();
    const widthMeters = width.validate();
    if (centerPoint === null || widthMeters === null || rotation === null) return false;
    const height = (widthMeters * transform.height) / transform.width;
    return editor.transformBackdrop({ ...centerPoint, width: widthMeters, height, rotation });
  }

  return (
    <FormSheet
      title={t('groundPlan.backdrop.position')}
      hasChanges={center.hasChanged || width.hasChanged || rotation !== transform.rotation}
      onSave={saveTransform}
      onClose={onClose}
    >
      <FieldPair>
        <LengthField label={t('groundPlan.length.width')} input={width} />
        <TextField
          label={t('groundPlan.backdrop.rotation')}
          value={rotationText}
          onChangeText={setRotationText}
          error={isSubmitted && rotation === null ? t('groundPlan.backdrop.rotationInvalid') : null}
          keyboardType={MEASUREMENT_KEYBOARD_TYPE}
          returnKeyType="done"
          selectTextOnFocus
        />
      </FieldPair>
      <FieldPair>
        <LengthField label={t('groundPlan.shape.parameters.center.x')} input={center.x} />
        <LengthField label={t('groundPlan.shape.parameters.center.y')} input={center.y} />
      </FieldPair>
      <AppText variant="secondary">{t('groundPlan.length.coordinateHint')}</AppText>
    </FormSheet>
  );
}
