import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Point } from '../../domain/stage/geometry';
import { canStepZoom, type ZoomStep } from '../../domain/stage/projection';
import { IconButton } from '../components/IconButton';
import { colors, radii, spacing } from '../constants/theme';
import { ArrowButtons } from './ArrowButtons';
import type { StageViewport } from './useStageViewport';

const SCALE_BUTTONS = {
  zoomOut: { icon: 'remove', scaleFactor: 1 / 2 },
  zoomIn: { icon: 'add', scaleFactor: 2 },
  fit: { icon: 'contract', scaleFactor: 0 },
} as const;

/** The fraction of the canvas that an arrow pans by. */
const PAN_FRACTION = 1 / 3;

function getPanStep({ x, y }: Point): ZoomStep {
  return { x: x * PAN_FRACTION, y: -y * PAN_FRACTION, scaleFactor: 1 };
}

interface ZoomBarProps {
  viewport: StageViewport;
  /** If not, the bar is only the button that fits a zoomed stage again. */
  isExpanded: boolean;
}

/** Floats over the top of a canvas, and pans and zooms it by button. */
export const ZoomBar = memo(function ZoomBar({ viewport, isExpanded }: ZoomBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { settledZoom, fittedProjection, applyStep } = viewport;
  if (!isExpanded && settledZoom.scale === 1) return null;

  function renderScaleButton(name: keyof typeof SCALE_BUTTONS): ReactElement {
    const { icon, scaleFactor } = SCALE_BUTTONS[name];
    const step = { x: 0, y: 0, scaleFactor };
    return (
      <IconButton
        icon={icon}
        size={20}
        label={t(`charts.zoom.${name}`)}
        isDisabled={!canStepZoom(settledZoom, fittedProjection, step)}
        onPress={() => applyStep(step)}
      />
    );
  }

  return (
    <View style={[styles.bar, { maxWidth: fittedProjection.width - 2 * spacing.sm }]}>
      {isExpanded && (
        <>
          <ArrowButtons
            getLabel={(name) => t(`charts.zoom.${name}`)}
            isDisabled={(direction) => !canStepZoom(settledZoom, fittedProjection, getPanStep(direction))}
            onPress={(direction) => applyStep(getPanStep(direction))}
          />
          <View style={styles.divider} />
          {renderScaleButton('zoomOut')}
          {renderScaleButton('zoomIn')}
        </>
      )}
      {renderScaleButton('fit')}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  divider: { width: 1, marginVertical: spacing.md, backgroundColor: colors.borderStrong },
});
