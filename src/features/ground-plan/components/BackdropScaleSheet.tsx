import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackdropTransform } from '../../../domain/entities';
import { calibrateBackdrop } from '../../../domain/ground-plan/backdrop';
import { getDistance, type Point } from '../../../domain/stage/geometry';
import { LENGTH_RANGES } from '../../../domain/stage/lengthRanges';
import { formatLength } from '../../../domain/stage/lengths';
import { InlineError } from '../../../shared/components/InlineError';
import { FormSheet } from '../../../shared/components/FormSheet';
import { LengthField } from '../../../shared/components/LengthField';
import { useLengthInput } from '../../../shared/hooks/useLengthInput';
import type { PlanEditor } from '../hooks/usePlanEditor';

interface BackdropScaleSheetProps {
  editor: PlanEditor;
  transform: BackdropTransform;
  marks: [Point, Point];
  onClose: () => void;
}

export function BackdropScaleSheet({
  editor,
  transform,
  marks,
  onClose,
}: BackdropScaleSheetProps): ReactElement {
  const { t } = useTranslation();
  const { unit } = editor.plan;
  const distance = useLengthInput(null, unit, LENGTH_RANGES.objectSide);
  const [isOutOfRange, setIsOutOfRange] = useState(false);

  async function saveScale(): Promise<boolean> {
    const meters = distance.validate();
    if (meters === null) return false;
    const scaledTransform = calibrateBackdrop(transform, marks, meters);
    setIsOutOfRange(scaledTransform === null);
    const isSaved = scaledTransform !== null && (await editor.transformBackdrop(scaledTransform));
    if (isSaved) editor.setScaleMarks(null);
    return isSaved;
  }

  return (
    <FormSheet
      title={t('groundPlan.scale.title')}
      hasChanges={distance.hasChanged}
      onSave={saveScale}
      onClose={onClose}
    >
      <LengthField
        label={t('groundPlan.scale.distance')}
        hint={t('groundPlan.scale.distanceHint', { length: formatLength(getDistance(...marks), unit) })}
        input={distance}
        autoFocus
      />
      {isOutOfRange && <InlineError message={t('groundPlan.scale.outOfRange')} />}
    </FormSheet>
  );
}
