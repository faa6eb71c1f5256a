import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { arrangePoints, type Formation } from '../../../domain/stage/formations';
import { buildCirclePath } from '../../../domain/stage/primitives';
import { AppText } from '../../../shared/components/AppText';
import { Touchable } from '../../../shared/components/Touchable';
import { BAR_MAX_FONT_SCALE, colors, radii, spacing } from '../../../shared/constants/theme';

const ICON_STAGE = { stageWidth: 4.2, stageDepth: 2.8 };
/** Points per metre. */
const ICON_SCALE = 9;
const ICON_DOT_COUNTS: Record<Formation, number> = { line: 5, arc: 5, vee: 5, circle: 8, rows: 8 };

/** The formation itself, in dots. */
export function FormationIcon({ formation }: { formation: Formation }): ReactElement {
  const { stageWidth, stageDepth } = ICON_STAGE;
  const center = Array.from({ length: ICON_DOT_COUNTS[formation] }, () => ({ x: 0, y: stageDepth / 2 }));
  const path = arrangePoints(formation, center, ICON_STAGE)
    .map(({ x, y }) =>
      buildCirclePath(
        { x: (x + stageWidth / 2) * ICON_SCALE + 2, y: (stageDepth - y) * ICON_SCALE + 2 },
        2.4,
      ),
    )
    .join('');
  return (
    <Svg width={stageWidth * ICON_SCALE + 4} height={stageDepth * ICON_SCALE + 4}>
      <Path d={path} fill={colors.accent} />
    </Svg>
  );
}

interface ActionTileProps {
  label: string;
  icon: ReactNode;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Tiles in a row share its width. */
export function ActionTile({ label, icon, isDisabled, onPress }: ActionTileProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.tile}>
      <View aria-hidden style={styles.icon}>
        {icon}
      </View>
      <AppText
        variant="caption"
        color={colors.text}
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    backgroundColor: colors.raised,
    borderRadius: radii.md,
  },
  icon: { height: 30, justifyContent: 'center' },
});
