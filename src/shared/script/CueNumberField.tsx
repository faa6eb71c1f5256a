import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPageLabel } from '../../domain/anchors/pageLabels';
import type { ExistingCue, PointCueSuggestion } from '../../domain/cues/cueSuggestions';
import type { ScriptFile } from '../../domain/entities';
import { TEXT_LIMITS } from '../../domain/limits';
import { AppText } from '../components/AppText';
import { Chip } from '../components/Chip';
import { TextField } from '../components/TextField';
import { spacing } from '../constants/theme';

interface CueNumberFieldProps {
  scriptFile: ScriptFile | null;
  value: string;
  onChange: (number: string) => void;
  duplicate: ExistingCue | null;
  suggestion: PointCueSuggestion | null;
}

export function CueNumberField({
  scriptFile,
  value,
  onChange,
  duplicate,
  suggestion,
}: CueNumberFieldProps): ReactElement {
  const { t } = useTranslation();

  function getError(): string | null {
    if (value.trim() === '') return t('script.cue.numberRequired');
    if (!duplicate) return null;
    const { number, location } = duplicate;
    return location && scriptFile
      ? t('script.cue.duplicateOnPage', { number, label: getPageLabel(scriptFile, location.page) })
      : t('script.cue.duplicateUnplaced', { number });
  }

  function describeNeighbors({ lowerNumber, upperNumber }: PointCueSuggestion): string {
    if (!upperNumber) return t('script.cue.after', { lowerNumber: lowerNumber ?? '' });
    return lowerNumber
      ? t('script.cue.between', { lowerNumber, upperNumber })
      : t('script.cue.before', { upperNumber });
  }

  return (
    <View>
      <TextField
        label={t('script.cue.number')}
        value={value}
        onChangeText={onChange}
        error={getError()}
        maxCodePoints={TEXT_LIMITS.cue.number}
        autoCorrect={false}
        spellCheck={false}
        autoCapitalize="characters"
        returnKeyType="done"
      />
      {suggestion && (
        <View style={styles.suggestion}>
          <Chip
            icon="sparkles"
            label={t('script.cue.useNumber', { number: suggestion.number })}
            onPress={() => onChange(suggestion.number)}
          />
          <AppText variant="secondary" style={styles.neighbors}>
            {describeNeighbors(suggestion)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  neighbors: { flex: 1 },
});
