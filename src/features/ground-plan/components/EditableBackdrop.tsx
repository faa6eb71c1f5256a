import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import type { BackdropTransform } from '../../../domain/entities';
import { getFloorRect } from '../../../domain/stage/planScene';
import { buildRectPath } from '../../../domain/stage/primitives';
import { toScreenPoint, type Projection } from '../../../domain/stage/projection';
import { colors } from '../../../shared/constants/theme';
import { SceneImageView } from '../../../shared/stage/SceneImageView';
import { SvgLayer } from '../../../shared/stage/SvgLayer';

interface EditableBackdropProps {
  productionId: string;
  fileKey: string;
  savedTransform: BackdropTransform;
  draft: SharedValue<BackdropTransform | null>;
  projection: Projection;
}

/** The whole backdrop as it is dragged. The part outside the stage, which charts crop, is dimmed. */
export function EditableBackdrop({
  productionId,
  fileKey,
  savedTransform,
  draft,
  projection,
}: EditableBackdropProps): ReactElement {
  const width = savedTransform.width * projection.scale;
  const height = savedTransform.height * projection.scale;
  const positionStyle = useAnimatedStyle(() => {
    const transform = draft.get() ?? savedTransform;
    const { x, y } = toScreenPoint(transform, projection);
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: `${transform.rotation}deg` }] };
  });
  const canvasPath = buildRectPath({ x: 0, y: 0, width: projection.width, height: projection.height });
  return (
    <>
      <Animated.View
        style={[styles.sheet, { left: -width / 2, top: -height / 2, width, height }, positionStyle]}
      >
        <SceneImageView
          productionId={productionId}
          image={{ fileKey, x: width / 2, y: height / 2, width, height, rotation: 0 }}
        />
      </Animated.View>
      <SvgLayer size={projection}>
        <Path
          d={canvasPath + buildRectPath(getFloorRect(projection))}
          fillRule="evenodd"
          fill={colors.background}
          fillOpacity={0.85}
        />
      </SvgLayer>
    </>
  );
}

const styles = StyleSheet.create({ sheet: { position: 'absolute', backgroundColor: colors.paper } });
