import type { ReactElement } from 'react';
import type { PlacedCue } from '../../../domain/cues/callingOrder';
import { AppText } from '../../../shared/components/AppText';
import { BAR_MAX_FONT_SCALE } from '../../../shared/constants/theme';
import { CueFlag } from '../../../shared/script/CueFlag';

const FLAG_WIDTH = 96;

/** A label and its flags, for a row that wraps. */
export function FlagLine({
  label,
  cues,
  isStandby,
}: {
  label: string;
  cues: PlacedCue[];
  isStandby?: boolean;
}): ReactElement {
  return (
    <>
      <AppText variant="secondary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {label}
      </AppText>
      {cues.map((cue) => (
        <CueFlag key={cue.id} cue={cue} isStandby={isStandby} maxWidth={FLAG_WIDTH} />
      ))}
    </>
  );
}
