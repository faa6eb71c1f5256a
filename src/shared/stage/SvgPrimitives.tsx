import { memo, type ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';
import type { Primitive } from '../../domain/stage/primitives';
import { fonts } from '../constants/theme';

/** Goes inside an `Svg`. */
export const SvgPrimitives = memo(function SvgPrimitives({
  primitives,
}: {
  primitives: readonly Primitive[];
}): ReactElement {
  return (
    <>
      {primitives.map((primitive, index) =>
        primitive.type === 'path' ? (
          <Path
            key={index}
            d={primitive.path}
            fill={primitive.fill ?? 'none'}
            stroke={primitive.stroke}
            strokeWidth={primitive.strokeWidth}
            strokeDasharray={primitive.dashes}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : (
          <Text
            key={index}
            x={primitive.x}
            y={primitive.y}
            fill={primitive.color}
            fontFamily={fonts[primitive.fontWeight]}
            fontSize={primitive.fontSize}
            letterSpacing={primitive.letterSpacing}
            textAnchor={primitive.anchor}
          >
            {primitive.text}
          </Text>
        ),
      )}
    </>
  );
});
