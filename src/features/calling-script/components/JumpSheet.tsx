import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PlacedCue } from '../../../domain/cues/callingOrder';
import { findCuesByNumber } from '../../../domain/cues/cueSearch';
import { listAllCues } from '../../../domain/cues/scriptAnnotations';
import { Button } from '../../../shared/components/Button';
import { Sheet } from '../../../shared/components/Sheet';
import { TextField } from '../../../shared/components/TextField';
import { CueFlag } from '../../../shared/script/CueFlag';
import { CUE_ROW_FLAG_WIDTH, CueRow } from '../../../shared/script/CueRow';
import type { OpenScript } from '../../../shared/script/openScript';
import { describeCueTiming, getPageName } from '../../../shared/script/scriptText';
import { useScriptAnnotations } from '../../../shared/script/useScriptAnnotations';

interface JumpSheetProps {
  script: OpenScript;
  onJump: (cue: PlacedCue) => void;
  onRestart: () => void;
  onClose: () => void;
}

export function JumpSheet({
  script: { productionId, scriptFile },
  onJump,
  onRestart,
  onClose,
}: JumpSheetProps): ReactElement {
  const { t } = useTranslation();
  const [number, setNumber] = useState('');
  const [error, setError] = useState<string | null>(null);
  const annotations = useScriptAnnotations(productionId, scriptFile.id);
  const matches = findCuesByNumber(annotations?.cues ?? [], number);

  function submitNumber(): void {
    if (!annotations || number.trim() === '') return;
    if (matches.length === 1) return onJump(matches[0]!);
    if (matches.length > 1) return setError(t('callingScript.jump.ambiguous'));
    const isUnplaced = findCuesByNumber(listAllCues(annotations), number).length > 0;
    setError(
      t(isUnplaced ? 'callingScript.jump.unplaced' : 'callingScript.jump.unknown', { number: number.trim() }),
    );
  }

  return (
    <Sheet
      title={t('callingScript.jump.open')}
      onClose={onClose}
      footer={
        <Button
          label={t('callingScript.jump.submit')}
          isDisabled={!annotations || number.trim() === ''}
          onPress={submitNumber}
        />
      }
    >
      <TextField
        label={t('callingScript.jump.label')}
        placeholder={t('callingScript.jump.placeholder')}
        autoFocus
        autoCorrect={false}
        autoCapitalize="characters"
        keyboardType="numbers-and-punctuation"
        returnKeyType="go"
        submitBehavior="submit"
        value={number}
        error={error}
        onChangeText={(text) => {
          setNumber(text);
          setError(null);
        }}
        onSubmitEditing={submitNumber}
      />
      {matches.length > 0 && (
        <View>
          {matches.map((cue) => (
            <CueRow
              key={cue.id}
              flag={<CueFlag cue={cue} maxWidth={CUE_ROW_FLAG_WIDTH} />}
              title={cue.text || describeCueTiming(t, cue)}
              subtitle={getPageName(t, scriptFile, cue.location.page)}
              onPress={() => onJump(cue)}
            />
          ))}
        </View>
      )}
      {number === '' && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('callingScript.show.restart')}
          onPress={onRestart}
        />
      )}
    </Sheet>
  );
}
