import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pickChangedFields } from '../../../domain/fields';
import {
  applyShapeParameters,
  getShapeParameters,
  isDegenerate,
  type Shape,
} from '../../../domain/ground-plan/shapes';
import { TEXT_LIMITS } from '../../../domain/limits';
import { LENGTH_RANGES } from '../../../domain/stage/lengthRanges';
import { AppText } from '../../../shared/components/AppText';
import { InlineError } from '../../../shared/components/InlineError';
import { FormSheet } from '../../../shared/components/FormSheet';
import { FieldPair, LengthField } from '../../../shared/components/LengthField';
import { TextField } from '../../../shared/components/TextField';
import type { PlanEditor } from '../hooks/usePlanEditor';
import { usePointInput } from '../hooks/usePointInput';

/** The names of the pairs that `getShapeParameters` returns. */
const PARAMETER_NAMES = {
  line: ['start', 'end'],
  arc: ['start', 'bend', 'end'],
  rectangle: ['center', 'size'],
  text: ['center'],
} as const;

interface ShapeSheetProps {
  editor: PlanEditor;
  shape: Shape;
  /** Null for a shape that is not saved yet. */
  shapeId: string | null;
  onClose: () => void;
}

/** A shape's words, position and size as typed values. */
export function ShapeSheet({ editor, shape, shapeId, onClose }: ShapeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { unit } = editor.plan;
  const [text, setText] = useState(shape.text);
  const [error, setError] = useState<'textRequired' | 'degenerate' | null>(null);
  const [first, second, third] = getShapeParameters(shape);
  const names = PARAMETER_NAMES[shape.type];
  const inputs = [
    usePointInput(first, unit, LENGTH_RANGES.coordinate),
    usePointInput(
      second,
      unit,
      shape.type === 'rectangle' ? LENGTH_RANGES.objectSide : LENGTH_RANGES.coordinate,
    ),
    usePointInput(third, unit, LENGTH_RANGES.coordinate),
  ].slice(0, names.length);

  async function saveShape(): Promise<boolean> {
    const parameters = inputs.map((input) => input.validate()).filter((point) => point !== null);
    if (parameters.length < inputs.length) return false;
    const nextShape = { ...applyShapeParameters(shape, parameters), text: text.trim() };
    const isTextMissing = shape.type === 'text' && nextShape.text === '';
    if (isTextMissing || isDegenerate(nextShape)) {
      setError(isTextMissing ? 'textRequired' : 'degenerate');
      return false;
    }
    if (shapeId === null) return editor.addShape(nextShape, { shouldSelect: true });
    return editor.updateShape(shapeId, pickChangedFields(shape, nextShape));
  }

  return (
    <FormSheet
      title={t(`groundPlan.tools.${shape.type}`)}
      hasChanges={text !== shape.text || inputs.some((input) => input.hasChanged)}
      onSave={saveShape}
      onClose={onClose}
    >
      {shape.type === 'text' && (
        <TextField
          label={t('groundPlan.shape.words')}
          value={text}
          onChangeText={setText}
          error={error === 'textRequired' && text.trim() === '' ? t('groundPlan.shape.textRequired') : null}
          maxCodePoints={TEXT_LIMITS.planShape.text}
          autoFocus={shapeId === null}
          returnKeyType="done"
        />
      )}
      {names.map((name, index) => (
        <FieldPair key={name}>
          <LengthField label={t(`groundPlan.shape.parameters.${name}.x`)} input={inputs[index]!.x} />
          <LengthField label={t(`groundPlan.shape.parameters.${name}.y`)} input={inputs[index]!.y} />
        </FieldPair>
      ))}
      {error === 'degenerate' && <InlineError message={t('groundPlan.shape.degenerate')} />}
      <AppText variant="secondary">{t('groundPlan.length.coordinateHint')}</AppText>
    </FormSheet>
  );
}
