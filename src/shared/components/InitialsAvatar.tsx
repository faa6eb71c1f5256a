import type { ReactElement } from 'react';
import { colors } from '../constants/theme';
import { Avatar } from './Avatar';

/** The initials of the first two words of `name`. */
export function InitialsAvatar({ name, size }: { name: string; size?: number }): ReactElement {
  const initials = name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => Array.from(word)[0]);
  return <Avatar label={initials.join('').toUpperCase()} color={colors.accentFill} size={size} />;
}
