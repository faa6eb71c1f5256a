import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Point, Size } from '../../domain/stage/geometry';
import { canStepZoom, type ZoomStep } from '../../domain/stage/projection';
import { IconOnlyButton } from '../components/IconOnlyButton';
import { colors, radii, spacing, TOUCH_TARGET } from '../constants/theme';
import { ArrowButtons } from './ArrowButtons';
import type { StageViewport } from './useStageViewport';

const SCALE_BUTTONS = {
  zoomOut: { icon: 'remove', scaleFactor: 1 / 2 },
  zoomIn: { icon: 'add', scaleFactor: 2 },
  fit: { icon: 'contract', scaleFactor: 0 },
} as const;

/** The fraction of the canvas that an arrow pans by. */
const PAN_FRACTION = 1 / 3;
const BAR_MARGIN = spacing.xs;

/** Returns the part of `area` that the zoom buttons leave for the canvas. */
export function getCanvasSize(area: Size, hasZoomButtons: boolean): Size {
  return hasZoomButtons
    ? { ...area, height: Math.max(1, area.height - TOUCH_TARGET - 2 * BAR_MARGIN) }
    : area;
}

function getPanStep({ x, y }: Point): ZoomStep {
  return { x: x * PAN_FRACTION, y: -y * PAN_FRACTION, scaleFactor: 1 };
}

function ScaleButton({
  viewport,
  name,
}: {
  viewport: StageViewport;
  name: keyof typeof SCALE_BUTTONS;
}): ReactElement {
  const { t } = useTranslation();
  const { icon, scaleFactor } = SCALE_BUTTONS[name];
  const step = { x: 0, y: 0, scaleFactor };
  return (
    <IconOnlyButton
      icon={icon}
      size={20}
      label={t(`charts.zoom.${name}`)}
      isDisabled={!canStepZoom(viewport.settledZoom, viewport.fittedProjection, step)}
      onPress={() => viewport.applyStep(step)}
    />
  );
}

interface ZoomControlsProps {
  viewport: StageViewport;
  hasZoomButtons: boolean;
}

/** A bar under the canvas that pans and zooms it. Without the bar, a zoomed canvas has one floating button that fits it again. */
export const ZoomControls = memo(function ZoomControls({
  viewport,
  hasZoomButtons,
}: ZoomControlsProps): ReactElement | null {
  const { t } = useTranslation();
  const { settledZoom, fittedProjection, applyStep } = viewport;
  if (hasZoomButtons) {
    return (
      <View style={[styles.surface, styles.bar]}>
        <ArrowButtons
          getLabel={(name) => t(`charts.zoom.${name}`)}
          isDisabled={(direction) => !canStepZoom(settledZoom, fittedProjection, getPanStep(direction))}
          onPress={(direction) => applyStep(getPanStep(direction))}
        />
        <View style={styles.divider} />
        <ScaleButton viewport={viewport} name="zoomOut" />
        <ScaleButton viewport={viewport} name="zoomIn" />
        <ScaleButton viewport={viewport} name="fit" />
      </View>
    );
  }
  if (settledZoom.scale === 1) return null;
  return (
    <View style={[styles.surface, styles.floatingButton]}>
      <ScaleButton viewport={viewport} name="fit" />
    </View>
  );
});

const styles = StyleSheet.create({
  surface: { backgroundColor: colors.raised, borderRadius: radii.md },
  bar: { flexDirection: 'row', alignSelf: 'center', marginVertical: BAR_MARGIN },
  divider: { width: 1, marginVertical: spacing.md, backgroundColor: colors.borderStrong },
  floatingButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
