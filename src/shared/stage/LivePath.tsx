import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A move alone draws nothing. An empty `d` would leave the previous path in place. */
const EMPTY_PATH = 'M0 0';

interface LivePathProps extends Pick<PathProps, 'fill' | 'stroke' | 'strokeWidth' | 'strokeDasharray'> {
  path: DerivedValue<string>;
}

/** A path that changes on the UI thread. Goes inside an `Svg`. */
export function LivePath({ path, ...paintProps }: LivePathProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: path.get() || EMPTY_PATH }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      {...paintProps}
    />
  );
}
