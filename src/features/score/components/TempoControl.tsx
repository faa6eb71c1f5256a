import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { appendTap, getTappedTempo, parseTempo, TEMPO_LIMITS } from '../../../domain/counts/tempo';
import { AppText } from '../../../shared/components/AppText';
import { InlineError } from '../../../shared/components/InlineError';
import { TextField } from '../../../shared/components/TextField';
import { Touchable } from '../../../shared/components/Touchable';
import { BAR_MAX_FONT_SCALE, colors, radii, spacing } from '../../../shared/constants/theme';

interface TempoControlProps {
  initialTempo: number;
  onChange: (tempo: number) => void;
}

/** Sets the tempo from a typed number or from taps on the beat. */
export function TempoControl({ initialTempo, onChange }: TempoControlProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(String(initialTempo));
  const [isTyping, setIsTyping] = useState(false);
  const tapTimesMs = useRef<number[]>([]);

  function changeText(nextText: string): void {
    setText(nextText);
    const tempo = parseTempo(nextText);
    if (tempo !== null) onChange(tempo);
  }

  function recordTap(timeMs: number): void {
    tapTimesMs.current = appendTap(tapTimesMs.current, timeMs);
    const tempo = getTappedTempo(tapTimesMs.current);
    if (tempo !== null) changeText(String(tempo));
  }

  // "1" and "12" are on the way to a valid tempo.
  const hasError = parseTempo(text) === null && (!isTyping || text.length === 3);
  return (
    <View style={styles.control}>
      <View style={styles.row}>
        <TextField
          label={t('score.countAlong.tempo')}
          isLabelHidden
          value={text}
          onChangeText={(nextText) => changeText(nextText.slice(0, 3))}
          onFocus={() => setIsTyping(true)}
          onBlur={() => setIsTyping(false)}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          trailing={
            <AppText variant="caption" maxFontSizeMultiplier={1} style={styles.unit}>
              {t('score.countAlong.tempoUnit')}
            </AppText>
          }
          containerStyle={styles.field}
          style={styles.input}
        />
        <Touchable
          aria-label={t('score.countAlong.tapLabel')}
          onPress={() => recordTap(Date.now())}
          style={styles.tapButton}
        >
          <AppText variant="bodyStrong" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {t('score.countAlong.tap')}
          </AppText>
        </Touchable>
      </View>
      {hasError && <InlineError message={t('score.countAlong.tempoError', TEMPO_LIMITS)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 3 },
  input: { paddingRight: 0 },
  unit: { marginRight: spacing.sm },
  tapButton: {
    flex: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
    borderRadius: radii.md,
  },
});
