import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { BAR_MAX_FONT_SCALE, colors, radii, spacing, TOUCH_TARGET } from '../../../shared/constants/theme';
import type { ChartEditor } from '../hooks/useChartEditor';
import {
  PEN_COLORS,
  PEN_WIDTHS,
  setEditorPreferences,
  useEditorPreferences,
} from '../hooks/useEditorPreferences';
import { panelStyles } from '../styles/panelStyles';
import { HintCard } from './HintCard';

interface PenOptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function PenOption({ label, isSelected, onPress, children }: PenOptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>{children}</View>
    </Touchable>
  );
}

/** Shown once a stylus has been used, since fingers stop drawing then. */
function FingerDrawingChip(): ReactElement {
  const { t } = useTranslation();
  const isFingerDrawing = useEditorPreferences((preferences) => preferences.isFingerDrawing);
  return (
    <Chip
      icon="hand-left-outline"
      label={t('charts.pen.fingerDraws')}
      isSelected={isFingerDrawing}
      onPress={() => setEditorPreferences({ isFingerDrawing: !isFingerDrawing })}
    />
  );
}

export function PenPanel(): ReactElement {
  const { t } = useTranslation();
  const { penColor, penWidth, hasStylus } = useEditorPreferences();
  return (
    <View style={panelStyles.panel}>
      <View role="radiogroup" aria-label={t('charts.pen.color')} style={panelStyles.buttonRow}>
        <PenOption
          label={t('charts.pen.automatic')}
          isSelected={penColor === null}
          onPress={() => setEditorPreferences({ penColor: null })}
        >
          <Icon name="person-circle" size={28} color={colors.accentText} />
        </PenOption>
        {(Object.keys(PEN_COLORS) as (keyof typeof PEN_COLORS)[]).map((name) => (
          <PenOption
            key={name}
            label={t(`charts.pen.colors.${name}`)}
            isSelected={penColor === PEN_COLORS[name]}
            onPress={() => setEditorPreferences({ penColor: PEN_COLORS[name] })}
          >
            <View style={[styles.swatch, { backgroundColor: PEN_COLORS[name] }]} />
          </PenOption>
        ))}
      </View>
      <View style={panelStyles.card}>
        <View style={[panelStyles.fill, styles.note]}>
          {hasStylus ? (
            <FingerDrawingChip />
          ) : (
            <AppText variant="secondary" numberOfLines={2} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {t('charts.pen.hint')}
            </AppText>
          )}
        </View>
        <View role="radiogroup" aria-label={t('charts.pen.width')} style={panelStyles.cardButtons}>
          {(Object.keys(PEN_WIDTHS) as (keyof typeof PEN_WIDTHS)[]).map((name) => (
            <PenOption
              key={name}
              label={t(`charts.pen.widths.${name}`)}
              isSelected={penWidth === PEN_WIDTHS[name]}
              onPress={() => setEditorPreferences({ penWidth: PEN_WIDTHS[name] })}
            >
              <View style={[styles.line, { height: PEN_WIDTHS[name] }]} />
            </PenOption>
          ))}
        </View>
      </View>
    </View>
  );
}

export function EraserPanel({ editor: { data, edits } }: { editor: ChartEditor }): ReactElement {
  const { t } = useTranslation();
  const hasStylus = useEditorPreferences((preferences) => preferences.hasStylus);
  const strokeIds = data.strokes.map(({ id }) => id);
  return (
    <View style={panelStyles.panel}>
      <View style={panelStyles.row}>
        <AppText
          variant="secondaryStrong"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={[panelStyles.fill, styles.count]}
        >
          {t('charts.pen.pathCount', { count: strokeIds.length })}
        </AppText>
        {hasStylus && <FingerDrawingChip />}
      </View>
      <HintCard hint={t('charts.pen.eraseHint')}>
        <Button
          variant="plain"
          label={t('charts.pen.eraseAll')}
          isDisabled={strokeIds.length === 0}
          onPress={() => void edits.eraseStrokes(data.chartWindow.chart.id, strokeIds)}
        />
      </HintCard>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.round,
  },
  selectedRing: { borderColor: colors.accent },
  swatch: { width: 24, height: 24, borderRadius: radii.round },
  line: {
    width: 18,
    backgroundColor: colors.text,
    borderRadius: radii.round,
    transform: [{ rotate: '-45deg' }],
  },
  note: { alignItems: 'flex-start' },
  count: { paddingLeft: spacing.md },
});
