import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PERFORMER_COLORS, type PerformerColorName } from '../../../domain/cast/performerColors';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, spacing, TOUCH_TARGET } from '../../../shared/constants/theme';

const COLOR_NAMES = Object.keys(PERFORMER_COLORS) as PerformerColorName[];

export function ColorPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <AppText variant="overline" aria-hidden>
        {t('cast.form.color')}
      </AppText>
      <View role="radiogroup" aria-label={t('cast.form.color')} style={styles.grid}>
        {COLOR_NAMES.map((name) => {
          const color = PERFORMER_COLORS[name];
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`cast.colors.${name}`)}
              aria-checked={color === value}
              onPress={() => onChange(color)}
              style={styles.target}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === value && <Icon name="checkmark" size={22} color={colors.textOnBright} />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Six to a row.
  target: { width: '16.6%', height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
