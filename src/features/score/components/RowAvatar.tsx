import type { ReactElement } from 'react';
import type { Performer } from '../../../domain/entities';
import { Avatar } from '../../../shared/components/Avatar';
import { IconTile } from '../../../shared/components/IconTile';

/** A null `performer` stands for the lyrics. */
export function RowAvatar({ performer, size }: { performer: Performer | null; size?: number }): ReactElement {
  return performer ? (
    <Avatar label={performer.label} color={performer.color} size={size} />
  ) : (
    <IconTile icon="mic" tone="neutral" size={size} />
  );
}
