import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NumberLine } from '../../../domain/entities';
import { getPalette } from '../../../domain/stage/palettes';
import { buildNumberLine } from '../../../domain/stage/planScene';
import { fitStage } from '../../../domain/stage/projection';
import type { StagePlan } from '../../../domain/stage/stageData';
import { colors, radii } from '../../../shared/constants/theme';
import { MeasuredArea } from '../../../shared/stage/MeasuredArea';
import { SvgLayer } from '../../../shared/stage/SvgLayer';
import { SvgPrimitives } from '../../../shared/stage/SvgPrimitives';

const HEIGHT = 48;
const LINE_TOP = 14;

/** The downstage edge as it would look with `numberLine`. */
export function NumberLinePreview({
  plan,
  numberLine,
}: {
  plan: StagePlan;
  numberLine: NumberLine;
}): ReactElement {
  const previewPlan = { ...plan, groundPlan: { ...plan.groundPlan, numberLine } };
  return (
    <View style={[styles.frame, !numberLine.visible && styles.hidden]}>
      <MeasuredArea>
        {(size) => {
          const { scale } = fitStage(plan, { width: size.width, height: Infinity });
          const projection = { ...fitStage(plan, size), scale, originY: LINE_TOP };
          return (
            <SvgLayer size={size}>
              <SvgPrimitives
                primitives={buildNumberLine(previewPlan, projection, getPalette(plan, 'dark'))}
              />
            </SvgLayer>
          );
        }}
      </MeasuredArea>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, backgroundColor: colors.background, borderRadius: radii.md },
  hidden: { opacity: 0.4 },
});
