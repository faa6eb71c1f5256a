import type { ReactElement } from 'react';
import type { Point } from '../../domain/stage/geometry';
import { IconOnlyButton } from '../components/IconOnlyButton';

const ARROWS = [
  { name: 'left', icon: 'arrow-back', direction: { x: -1, y: 0 } },
  { name: 'up', icon: 'arrow-up', direction: { x: 0, y: 1 } },
  { name: 'down', icon: 'arrow-down', direction: { x: 0, y: -1 } },
  { name: 'right', icon: 'arrow-forward', direction: { x: 1, y: 0 } },
] as const;

/** A `direction` is a unit vector with x to the right of the screen and y up it. */
interface ArrowButtonsProps {
  getLabel: (name: (typeof ARROWS)[number]['name']) => string;
  onPress: (direction: Point) => void;
  isDisabled?: (direction: Point) => boolean;
  color?: string;
}

/** Four buttons that do what a drag does. Goes inside a row. */
export function ArrowButtons({ getLabel, onPress, isDisabled, color }: ArrowButtonsProps): ReactElement {
  return (
    <>
      {ARROWS.map(({ name, icon, direction }) => (
        <IconOnlyButton
          key={name}
          icon={icon}
          size={20}
          color={color}
          label={getLabel(name)}
          isDisabled={isDisabled?.(direction)}
          onPress={() => onPress(direction)}
        />
      ))}
    </>
  );
}
