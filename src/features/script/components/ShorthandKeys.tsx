import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BLOCKING_SHORTHAND } from '../../../domain/cues/shorthand';
import { sortPerformers } from '../../../domain/stage/subjectSorting';
import { AppText } from '../../../shared/components/AppText';
import { Touchable } from '../../../shared/components/Touchable';
import { BAR_MAX_FONT_SCALE, colors, radii, spacing, TOUCH_TARGET } from '../../../shared/constants/theme';
import { useRows } from '../../../shared/hooks/useRows';

interface ShorthandKeyProps {
  text: string;
  /** A performer's colour. */
  color?: string;
  onInsert: (text: string) => void;
}

function ShorthandKey({ text, color, onInsert }: ShorthandKeyProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('script.note.insert', { text })}
      onPress={() => onInsert(text)}
      style={[styles.key, color ? { borderBottomColor: color } : styles.directionKey]}
    >
      <AppText variant="bodyStrong" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {text}
      </AppText>
    </Touchable>
  );
}

/** Keys for the cast's labels and for stage directions. */
export function ShorthandKeys({
  productionId,
  onInsert,
}: {
  productionId: string;
  onInsert: (text: string) => void;
}): ReactElement {
  const performers = sortPerformers(useRows('performer', productionId) ?? []);
  return (
    <View style={styles.keys}>
      {performers.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.row}
        >
          {performers.map(({ id, label, color }) => (
            <ShorthandKey key={id} text={label} color={color} onInsert={onInsert} />
          ))}
        </ScrollView>
      )}
      <View style={styles.row}>
        {BLOCKING_SHORTHAND.map((text) => (
          <ShorthandKey key={text} text={text} onInsert={onInsert} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  key: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 3,
    borderRadius: radii.sm,
    backgroundColor: colors.raised,
  },
  directionKey: { flex: 1, borderBottomColor: colors.borderStrong },
});
