import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LengthUnit } from '../../domain/entities';
import { clamp } from '../../domain/numbers';
import { formatLength, parseLength, type LengthRange } from '../../domain/stage/lengths';

/** The largest rounding error of `formatLength`, so that a limit can be typed as its message shows it. */
const RANGE_TOLERANCE_METERS = 0.005;

export interface LengthInput {
  text: string;
  setText: (text: string) => void;
  /** Null if the text is not a length within the range. */
  meters: number | null;
  hasChanged: boolean;
  /** Null until `validate` is called, so that half-typed text is not marked. */
  error: string | null;
  /** Shows any error, and returns `meters`. */
  validate: () => number | null;
}

/** The state of a `LengthField`. Until the user types, `meters` is exactly `initialMeters` in either unit. */
export function useLengthInput(
  initialMeters: number | null,
  unit: LengthUnit,
  range: LengthRange,
): LengthInput {
  const { t } = useTranslation();
  const [entry, setEntry] = useState<{ text: string; unit: LengthUnit } | null>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);

  const parsedMeters = entry ? parseLength(entry.text, entry.unit) : initialMeters;
  const clampedMeters = clamp(parsedMeters ?? NaN, range.minMeters, range.maxMeters);
  const isValid = parsedMeters !== null && Math.abs(clampedMeters - parsedMeters) <= RANGE_TOLERANCE_METERS;
  const meters = isValid ? clampedMeters : null;

  function getText(): string {
    if (parsedMeters === null) return entry?.text ?? '';
    return entry?.unit === unit ? entry.text : formatLength(parsedMeters, unit);
  }

  function getError(): string {
    if (parsedMeters === null) return t(`groundPlan.length.invalid.${unit}`);
    return t('groundPlan.length.outOfRange', {
      minimum: formatLength(range.minMeters, unit),
      maximum: formatLength(range.maxMeters, unit),
    });
  }

  return {
    text: getText(),
    setText: (text) => {
      setEntry({ text, unit });
      setIsErrorVisible(false);
    },
    meters,
    hasChanged: parsedMeters !== initialMeters,
    error: isErrorVisible && !isValid ? getError() : null,
    validate: () => {
      setIsErrorVisible(true);
      return meters;
    },
  };
}
